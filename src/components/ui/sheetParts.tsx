// The library's own parts are exposed to screen readers as controls that do nothing.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { IconButton } from "./iconButton";
import { Text } from "./text";

export const SheetBackdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
);

export const SheetBackground = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View className="bg-card pointer-events-none rounded-t-3xl" style={style} />
);

export const SheetHandle = (): ReactNode => (
  <View className="items-center py-2.5">
    <View className="bg-border h-1 w-9 rounded-full" />
  </View>
);

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export const SheetHeader = ({ title, onClose }: SheetHeaderProps): ReactNode => {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View className="flex-row items-center pr-2 pb-2 pl-5">
      <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" label="Close" size={24} onPress={onClose} />
    </View>
  );
};
