import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Chip, ChipScroller } from "@/components/ui/chip";
import { GRID_MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { mergeClassNames } from "@/lib/classNames";
import { formatDate } from "@/lib/dateFormat";
import { buildLocalMonth, getYear, type LocalMonth, MONTHS_PER_YEAR } from "@/lib/localDate";

/** The number of years offered before the year of the displayed month. */
const EARLIER_YEAR_COUNT = 20;

interface MonthPickerProps {
  displayedMonth: LocalMonth;
  lastMonth: LocalMonth;
  onPick: (month: LocalMonth) => void;
}

export const MonthPicker = ({ displayedMonth, lastMonth, onPick }: MonthPickerProps): ReactNode => {
  const [selectedYear, setSelectedYear] = useState(getYear(displayedMonth));
  const lastYear = getYear(lastMonth);
  const firstYear = getYear(displayedMonth) - EARLIER_YEAR_COUNT;
  const years = Array.from({ length: lastYear - firstYear + 1 }, (_, offset) => lastYear - offset);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    buildLocalMonth(selectedYear, index + 1),
  );

  return (
    <View className="gap-2">
      <ChipScroller>
        {years.map((year) => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={year === selectedYear}
            onPress={() => setSelectedYear(year)}
          />
        ))}
      </ChipScroller>
      <View className="-m-0.5 flex-row flex-wrap">
        {months.map((month) => {
          const isDisplayed = month === displayedMonth;
          return (
            <Touchable
              key={month}
              aria-label={formatDate(month, "MMMM yyyy")}
              aria-selected={isDisplayed}
              disabled={month > lastMonth}
              className="w-1/4 p-0.5"
              onPress={() => onPick(month)}
            >
              <View
                className={mergeClassNames(
                  "min-h-16 items-center justify-center rounded-[10px]",
                  isDisplayed ? "bg-primary" : "bg-muted",
                )}
              >
                <Text
                  variant="label"
                  tone={isDisplayed ? "inverse" : "default"}
                  maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
                >
                  {formatDate(month, "MMM")}
                </Text>
                <Text
                  variant="caption"
                  tone={isDisplayed ? "inverse" : "muted"}
                  maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
                >
                  {selectedYear}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};
