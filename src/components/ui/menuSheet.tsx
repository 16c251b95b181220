import type { ReactNode } from "react";

import { MenuRow, type MenuRowProps } from "./menuRow";
import { Sheet } from "./sheet";
import { Text } from "./text";

export type MenuItem = Omit<MenuRowProps, "className">;

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Shown when there are no `items`. */
  emptyMessage?: string;
  onClose: () => void;
}

/** A sheet of actions or options. Pressing an item calls `onClose`, then the item's handler. */
export const MenuSheet = ({ title, items, emptyMessage, onClose }: MenuSheetProps): ReactNode => (
  <Sheet title={title} onClose={onClose}>
    {items.length === 0 && (
      <Text tone="muted" className="px-5 pb-4">
        {emptyMessage}
      </Text>
    )}
    {items.map((item, index) => (
      <MenuRow
        key={index}
        {...item}
        className="px-5"
        onPress={() => {
          onClose();
          item.onPress();
        }}
      />
    ))}
  </Sheet>
);
