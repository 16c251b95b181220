import { type ReactNode, useId } from "react";
import Svg, { Defs, LinearGradient, Path, Rect, Stop, Text as SvgText } from "react-native-svg";

import { useIsDarkTheme } from "@/components/ui/theme";
import type { Fragrance } from "@/domain/model/fragrance";
import type { FragranceColor } from "@/domain/model/fragranceColor";
import { sumValues } from "@/lib/collections";

import { BOTTLE_SHAPES, type BottleShapeName } from "./bottleShapes";
import { HEX_BY_COLOR, TINT_OPACITY } from "./palette";

const VIEW_BOX = { width: 100, height: 120 };
const FULL_BOTTLE_SHAPES: readonly BottleShapeName[] = [
  "square",
  "round",
  "cylinder",
  "octagon",
  "dome",
];
const LABEL_FONT_SIZE = 13;
const LABEL_BASELINE_OFFSET = 4.6;

export interface BottleAppearance {
  shapeName: BottleShapeName;
  color: FragranceColor;
  initial?: string;
}

/** A full bottle takes a shape derived from its id, so that it never changes. */
export const getBottleAppearance = ({
  id,
  name,
  form,
  color,
}: Pick<Fragrance, "id" | "name" | "form" | "color">): BottleAppearance => {
  const idChecksum = sumValues(Array.from(id, (character) => character.charCodeAt(0)));
  const fullBottleShape = FULL_BOTTLE_SHAPES[idChecksum % FULL_BOTTLE_SHAPES.length] ?? "square";
  const [initial] = name.trim().normalize("NFC").toUpperCase();
  return { shapeName: form === "full_bottle" ? fullBottleShape : form, color, initial };
};

interface BottleProps extends BottleAppearance {
  height: number;
}

export const Bottle = ({ shapeName, color, initial, height }: BottleProps): ReactNode => {
  const isDark = useIsDarkTheme();
  const liquidId = useId();
  const metalId = useId();
  const { glass, liquid, glassHighlight, collar, cap, capHighlight, label } =
    BOTTLE_SHAPES[shapeName];
  const hex = HEX_BY_COLOR[color];

  return (
    <Svg
      aria-hidden
      width={(height * VIEW_BOX.width) / VIEW_BOX.height}
      height={height}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Defs>
        <LinearGradient id={liquidId} x1="0" y1="0" x2="0.35" y2="1">
          <Stop offset="0" stopColor={hex} stopOpacity={0.62} />
          <Stop offset="1" stopColor={hex} />
        </LinearGradient>
        <LinearGradient id={metalId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor="#A8894F" />
          <Stop offset="0.35" stopColor="#F1DFAE" />
          <Stop offset="1" stopColor="#94743C" />
        </LinearGradient>
      </Defs>
      <Path d={glass} fill="#FFFFFF" fillOpacity={isDark ? 0.1 : 0.7} />
      <Path
        d={glass}
        fill={hex}
        fillOpacity={TINT_OPACITY}
        stroke={hex}
        strokeOpacity={0.7}
        strokeWidth={1.1}
        strokeLinejoin="round"
      />
      <Path d={liquid} fill={`url(#${liquidId})`} />
      <Path
        d={glassHighlight}
        fill="none"
        stroke="#FFFFFF"
        strokeOpacity={0.55}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Rect {...collar} fill={`url(#${metalId})`} />
      <Path d={cap} fill={isDark ? "#D9D6D0" : "#232323"} />
      <Path
        d={capHighlight}
        fill="none"
        stroke="#FFFFFF"
        strokeOpacity={0.28}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      {label && <Rect {...label} rx={1.5} fill="#FFFFFF" fillOpacity={0.93} />}
      {label && initial !== undefined && (
        <SvgText
          x={label.x + label.width / 2}
          y={label.y + label.height / 2 + LABEL_BASELINE_OFFSET}
          textAnchor="middle"
          fontFamily="Fraunces_400Regular"
          fontSize={LABEL_FONT_SIZE}
          fill="#262626"
        >
          {initial}
        </SvgText>
      )}
    </Svg>
  );
};
