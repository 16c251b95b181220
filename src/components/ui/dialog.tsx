import type { PropsWithChildren, ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./text";

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Called for Android's Back button and the screen reader's escape gesture. */
  onClose: () => void;
}

/** A modal dialog that is open while it is mounted. `children` holds its fields and buttons. */
export const Dialog = ({ title, message, onClose, children }: DialogProps): ReactNode => {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-black/50 dark:bg-black/70" onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={{ marginTop: insets.top, marginBottom: insets.bottom }}
            contentContainerClassName="grow items-center justify-center p-5"
          >
            <View
              role="alertdialog"
              aria-label={title}
              className="border-border bg-card w-full max-w-85 gap-2.5 rounded-3xl border p-5"
            >
              <View className="gap-2 pb-2">
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {message !== undefined && <Text tone="muted">{message}</Text>}
              </View>
              {children}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
};
