import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";

import { List, type ListProps } from "./list";

/** A `List` for a tall sheet, whose scrolling cooperates with the sheet's drag gesture. */
export const SheetList = <Item,>(props: ListProps<Item>): ReactNode => {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return <List renderScrollComponent={renderScrollComponent} {...props} />;
};
