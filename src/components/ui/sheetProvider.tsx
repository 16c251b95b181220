import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createStore, useSelector } from "@tanstack/react-store";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

const openSheetCount = createStore(0);

/** Counts a sheet as open until the returned function is called. */
export const registerOpenSheet = (): (() => void) => {
  openSheetCount.setState((count) => count + 1);
  return () => openSheetCount.setState((count) => count - 1);
};

/** Hosts sheets above `children`, and hides `children` from screen readers while one is open. */
export const SheetProvider = ({ children }: PropsWithChildren): ReactNode => {
  const hasOpenSheet = useSelector(openSheetCount, (count) => count > 0);
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1">
        {children}
      </View>
    </BottomSheetModalProvider>
  );
};
