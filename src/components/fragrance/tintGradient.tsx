import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import type { FragranceColor } from "@/domain/model/fragranceColor";

import { HEX_BY_COLOR, TINT_OPACITY } from "./palette";

/** Fills its parent with a left-to-right blend of the tints of `colors`. */
export const TintGradient = ({ colors }: { colors: readonly FragranceColor[] }): ReactNode => {
  const gradientId = useId();
  // Android needs at least two stops.
  const stopColors = colors.length === 1 ? [...colors, ...colors] : colors;
  return (
    <View className="absolute inset-0">
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {stopColors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (stopColors.length - 1)}
                stopColor={HEX_BY_COLOR[color]}
                stopOpacity={TINT_OPACITY}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};
