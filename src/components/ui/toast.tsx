import type { PropsWithChildren, ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import RootSibling from "react-native-root-siblings";
import RootToast from "react-native-root-toast";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 5000;

/** Just below the header. At the bottom, a keyboard that is already open would cover the toast. */
const TOP_OFFSET = 58;

interface ToastOptions {
  message: string;
  isError?: boolean;
}

const ToastContent = ({
  message,
  isError = false,
  children,
}: PropsWithChildren<ToastOptions>): ReactNode => (
  <View className="bg-primary min-h-12 max-w-75 flex-row items-center gap-2.5 rounded-3xl px-4 py-2.5 shadow-lg">
    <Icon name={isError ? "alert-circle" : "checkmark-circle"} tone="inverse" />
    <Text variant="label" tone="inverse" numberOfLines={4} className="shrink">
      {message}
    </Text>
    {children}
  </View>
);

interface UndoToastProps {
  message: string;
  onUndo: () => void;
}

const UndoToast = ({ message, onUndo }: UndoToastProps): ReactNode => {
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute right-0 left-0 items-center"
      style={{ top: insets.top + TOP_OFFSET }}
    >
      <Animated.View entering={FadeIn.duration(200)}>
        <ToastContent message={message}>
          <Touchable className="-my-2.5 -mr-4 justify-center pr-4 pl-2" onPress={onUndo}>
            <Text variant="strong" tone="inverse" className="underline">
              Undo
            </Text>
          </Touchable>
        </ToastContent>
      </Animated.View>
    </View>
  );
};

let visibleToast: RootSibling | null = null;

export const hideToast = (): void => {
  visibleToast?.destroy();
  visibleToast = null;
};

const replaceVisibleToast = (toast: RootSibling, message: string): void => {
  hideToast();
  visibleToast = toast;
  AccessibilityInfo.announceForAccessibility(message);
};

export const showToast = ({ message, isError = false }: ToastOptions): void => {
  const toast: RootSibling = RootToast.show(<ToastContent message={message} isError={isError} />, {
    position: TOP_OFFSET,
    duration: isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    opacity: 1,
    shadow: false,
    containerStyle: { padding: 0, marginHorizontal: 0, backgroundColor: "transparent" },
    accessibilityLabel: message,
  });
  replaceVisibleToast(toast, message);
};

/** Bypasses RootToast, whose container blocks touches and screen readers from reaching a button. */
export const showUndoToast = ({ message, onUndo }: UndoToastProps): void => {
  const handleUndo = (): void => {
    hideToast();
    onUndo();
  };
  const toast = new RootSibling(<UndoToast message={message} onUndo={handleUndo} />);
  setTimeout(() => toast.destroy(), LONG_DURATION_MS);
  replaceVisibleToast(toast, message);
};
