import type { ReactNode } from "react";

import { GRID_MAX_FONT_SCALE, Text } from "./text";
import { Touchable } from "./touchable";

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
}

/** A text button for the navigator's header. */
export const HeaderButton = ({ label, onPress }: HeaderButtonProps): ReactNode => (
  <Touchable className="items-center justify-center px-1" onPress={onPress}>
    <Text className="font-sans-medium text-lg" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
      {label}
    </Text>
  </Touchable>
);
