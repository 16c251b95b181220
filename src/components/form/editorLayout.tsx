import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { type TextInput, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomBar } from "@/components/ui/bottomBar";

/** The space kept around a revealed input, for its label above and its error or suggestions below. */
const INPUT_MARGIN = 72;

export interface EditorLayoutHandle {
  /** Scrolls `input` into view and focuses it. */
  revealInput: (input: TextInput | null) => void;
}

interface EditorLayoutProps extends PropsWithChildren {
  ref: Ref<EditorLayoutHandle>;
  saveButton: ReactNode;
}

/** Scrolling fields above a Save bar that stays above the keyboard. */
export const EditorLayout = ({ ref, saveButton, children }: EditorLayoutProps): ReactNode => {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [barHeight, setBarHeight] = useState(0);

  useImperativeHandle(ref, () => ({
    revealInput: (input) => {
      if (input === null || contentRef.current === null) {
        return;
      }
      input.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(top - INPUT_MARGIN, 0), animated: false });
        input.focus();
      });
    },
  }));

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={barHeight - insets.bottom + INPUT_MARGIN}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} className="gap-6 px-5 pt-2 pb-8">
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
          {saveButton}
        </BottomBar>
      </KeyboardStickyView>
    </View>
  );
};
