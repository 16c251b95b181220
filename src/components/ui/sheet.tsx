import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useRef } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./iconButton";
import { SCREEN_PADDING } from "./list";
import { Text } from "./text";
import { useThemeColor } from "./theme";

const CORNER_RADIUS = 24;
const TALL_SNAP_POINTS = ["88%"];

export const IsInSheetContext = createContext(false);

const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
);

interface SheetProps extends PropsWithChildren {
  title: string;
  /** A "fit" sheet takes its content's height. The content of a "tall" sheet scrolls itself. */
  height?: "fit" | "tall";
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted. Each opening needs a new instance, because
 * `dismiss()` on a `BottomSheetModal` that is not presented disables it.
 *
 * `children` render in a portal, outside the screen's navigation and form contexts.
 */
export const Sheet = ({ title, height = "fit", onClose, children }: SheetProps): ReactNode => {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const backgroundColor = useThemeColor("card");
  const handleColor = useThemeColor("border");

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  // The library does not handle Android's Back button.
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const handleDismiss = (): void => {
    // An unmounted sheet also reports its dismissal, by which time another sheet can be open.
    if (modalRef.current !== null) {
      onClose();
    }
  };

  const content = (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-label={title}
        aria-modal
        className={height === "tall" ? "flex-1" : undefined}
        onAccessibilityEscape={onClose}
      >
        <View className="flex-row items-center pr-2 pb-2 pl-5">
          <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label="Close" size={24} onPress={onClose} />
        </View>
        {children}
      </View>
    </IsInSheetContext>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // Otherwise screen readers treat the whole sheet as one element.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={height === "fit"}
      snapPoints={height === "tall" ? TALL_SNAP_POINTS : undefined}
      keyboardBehavior={height === "tall" ? "extend" : "interactive"}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor, borderRadius: CORNER_RADIUS }}
      handleIndicatorStyle={{ backgroundColor: handleColor, width: 36 }}
      onDismiss={handleDismiss}
    >
      {height === "tall" ? (
        content
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_PADDING }}
        >
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
};
