import type { ReactNode } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { playLightHaptic } from "./haptics";
import { Icon, type IconName } from "./icon";
import type { Tone } from "./text";
import { Touchable } from "./touchable";

interface ToggleIconProps {
  role: "radio" | "checkbox";
  label: string;
  isChecked: boolean;
  icon: IconName;
  size: number;
  tone: Tone;
  onPress: () => void;
}

/** A star or heart that scales up briefly on press. Reanimated skips this under Reduce Motion. */
export const ToggleIcon = ({
  role,
  label,
  isChecked,
  icon,
  size,
  tone,
  onPress,
}: ToggleIconProps): ReactNode => {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const handlePress = (): void => {
    scale.set(withSequence(withTiming(1.3, { duration: 90 }), withTiming(1, { duration: 160 })));
    playLightHaptic();
    onPress();
  };

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      className="size-11 items-center justify-center"
      onPress={handlePress}
    >
      <Animated.View style={animatedStyle}>
        <Icon name={icon} size={size} tone={tone} />
      </Animated.View>
    </Touchable>
  );
};
