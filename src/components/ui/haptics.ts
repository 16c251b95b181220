import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export const playLightHaptic = (): void => {
  void impactAsync(ImpactFeedbackStyle.Light);
};
