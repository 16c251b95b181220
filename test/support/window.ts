import { Dimensions } from "react-native";

/** Sets a 390-point window with the system text size at `fontScale`. */
export const setFontScale = (fontScale: number) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
};
