import type { ReactNode } from "react";
import { View } from "react-native";

import { getTintColor, HEX_BY_COLOR } from "@/components/fragrance/palette";
import { GRID_MAX_FONT_SCALE, Text, type Tone } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Fragrance } from "@/domain/model/fragrance";
import { mergeClassNames } from "@/lib/classNames";
import { formatLongDate } from "@/lib/dateFormat";
import { getDayNumber, type LocalDate } from "@/lib/localDate";

const MAX_BAND_COUNT = 3;
const NO_FRAGRANCES: readonly Fragrance[] = [];

interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  /** The fragrances worn on `date`, in the order applied. */
  fragrances?: readonly Fragrance[];
  isSelected?: boolean;
  onPress: (date: LocalDate) => void;
}

const describeDay = (
  date: LocalDate,
  today: LocalDate,
  fragrances: readonly Fragrance[],
): string => {
  const dateLabel = `${date === today ? "Today, " : ""}${formatLongDate(date, today)}`;
  const names = fragrances.map((fragrance) => fragrance.name).join(", ");
  return `${dateLabel}: ${names || "nothing logged"}`;
};

/** A calendar day with one color band per fragrance worn, the first at the bottom. */
export const DayCell = ({
  date,
  today,
  fragrances = NO_FRAGRANCES,
  isSelected = false,
  onPress,
}: DayCellProps): ReactNode => {
  const [firstFragrance] = fragrances;
  const unselectedTone: Tone = firstFragrance || date === today ? "default" : "muted";
  return (
    <Touchable
      aria-label={describeDay(date, today, fragrances)}
      aria-selected={isSelected}
      className={mergeClassNames(
        "min-w-0 flex-1 justify-between overflow-hidden rounded-[10px]",
        date <= today ? "bg-muted" : "border-muted border",
        isSelected && "bg-primary",
      )}
      style={
        firstFragrance && !isSelected
          ? { backgroundColor: getTintColor(firstFragrance.color) }
          : undefined
      }
      onPress={() => onPress(date)}
    >
      <Text
        variant="detail"
        tone={isSelected ? "inverse" : unselectedTone}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        className={mergeClassNames(
          "pt-1.25 text-center",
          date === today ? "font-sans-semibold" : "font-sans-medium",
        )}
      >
        {getDayNumber(date)}
      </Text>
      <View className="h-4 flex-col-reverse">
        {fragrances.slice(0, MAX_BAND_COUNT).map(({ color }, index) => (
          <View key={index} className="flex-1" style={{ backgroundColor: HEX_BY_COLOR[color] }} />
        ))}
      </View>
      {(date === today || isSelected) && (
        <View className="border-primary absolute inset-0 rounded-[10px] border-2" />
      )}
    </Touchable>
  );
};
