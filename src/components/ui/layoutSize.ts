import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;
const MAX_REGULAR_FONT_SCALE = 1.3;

/** Returns true when the system text size requires a label and its value to stack. */
export const useIsLargeText = (): boolean =>
  useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;

/** Returns true when a narrow screen or enlarged text requires a label and its control to stack. */
export const useIsCompactLayout = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < MIN_REGULAR_WIDTH;
};
