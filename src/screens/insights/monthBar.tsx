import type { ReactNode } from "react";
import Svg, { Rect, Text as SvgText } from "react-native-svg";

import { HEX_BY_COLOR } from "@/components/fragrance/palette";
import { useThemeColor } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/touchable";
import type { MonthTotal } from "@/domain/queries/wearTotals";
import { mergeClassNames } from "@/lib/classNames";
import { formatDate } from "@/lib/dateFormat";
import { formatCount } from "@/lib/numberFormat";

const CHART_HEIGHT = 144;
const BASELINE_Y = 122;
const MAX_BAR_HEIGHT = 100;
const MIN_BAR_HEIGHT = 4;
const CORNER_RADIUS = 5;

interface MonthBarProps extends MonthTotal {
  maxWearCount: number;
  isSelected: boolean;
  onPress: () => void;
}

/** One column of the chart: a count, a bar in the month's most worn color, and an initial. */
export const MonthBar = ({
  month,
  wearCount,
  mostWornFragrance,
  maxWearCount,
  isSelected,
  onPress,
}: MonthBarProps): ReactNode => {
  const emptyColor = useThemeColor("border");
  const labelColor = useThemeColor(isSelected ? "foreground" : "muted-foreground");
  const barHeight = Math.max((wearCount / maxWearCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
  const barTop = BASELINE_Y - barHeight;
  const labelProps = {
    x: "50%",
    textAnchor: "middle",
    fontSize: 11,
    fontFamily: isSelected ? "Inter_600SemiBold" : "Inter_500Medium",
    fill: labelColor,
  } as const;

  return (
    <Touchable
      aria-label={`${formatDate(month, "MMMM yyyy")}: ${formatCount(wearCount, "wear")}`}
      aria-selected={isSelected}
      className={mergeClassNames("min-w-0 flex-1 rounded-md", isSelected && "bg-muted")}
      onPress={onPress}
    >
      <Svg aria-hidden width="100%" height={CHART_HEIGHT}>
        {wearCount > 0 && (
          <SvgText {...labelProps} y={barTop - 6}>
            {wearCount}
          </SvgText>
        )}
        <Rect
          x="10%"
          y={barTop}
          width="80%"
          height={barHeight}
          rx={Math.min(CORNER_RADIUS, barHeight / 2)}
          fill={mostWornFragrance ? HEX_BY_COLOR[mostWornFragrance.color] : emptyColor}
        />
        <SvgText {...labelProps} y={BASELINE_Y + 16}>
          {formatDate(month, "MMMMM")}
        </SvgText>
      </Svg>
    </Touchable>
  );
};
