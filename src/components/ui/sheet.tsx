import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useRef } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_PADDING } from "./list";
import { SheetBackdrop, SheetBackground, SheetHandle, SheetHeader } from "./sheetParts";
import { registerOpenSheet } from "./sheetProvider";

const TALL_SNAP_POINTS = ["88%"];
const DRAG_THRESHOLD: [number, number] = [-8, 8];

export const IsInSheetContext = createContext(false);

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
  const hasAppearedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const isTall = height === "tall";

  useEffect(() => registerOpenSheet(), []);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  // The library does not handle Android's Back button, and it leaves the portal behind if the sheet
  // unmounts before it has appeared.
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      if (hasAppearedRef.current) {
        onClose();
      }
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const markAppeared = (): void => {
    hasAppearedRef.current = true;
  };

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
        className={isTall ? "flex-1" : undefined}
        onAccessibilityEscape={onClose}
      >
        <SheetHeader title={title} onClose={onClose} />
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
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      keyboardBehavior={isTall ? "extend" : "interactive"}
      keyboardBlurBehavior="restore"
      // On Android, an unrestricted drag gesture cancels horizontal scrolling inside the sheet.
      activeOffsetY={DRAG_THRESHOLD}
      failOffsetX={DRAG_THRESHOLD}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onAnimate={markAppeared}
      onChange={markAppeared}
      onDismiss={handleDismiss}
    >
      {isTall ? (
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
