import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const SCREEN_PADDING = 20;

export interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Defaults to the screen padding plus the bottom inset. */
  bottomPadding?: number;
}

/** A virtualized list with the screen's padding. */
export const List = <Item,>({ bottomPadding, ...props }: ListProps<Item>): ReactNode => {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: bottomPadding ?? SCREEN_PADDING + insets.bottom,
      }}
      // Holding the visible position would scroll the list whenever it is sorted or filtered.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
};
