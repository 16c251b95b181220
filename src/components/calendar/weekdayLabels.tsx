import type { ReactNode } from "react";
import { View } from "react-native";

import { GRID_MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { formatDate } from "@/lib/dateFormat";
import type { LocalDate } from "@/lib/localDate";

/** Weekday initials above a row of days. Screen readers get the weekday from each day instead. */
export const WeekdayLabels = ({ dates }: { dates: readonly LocalDate[] }): ReactNode => (
  <View aria-hidden className="flex-row gap-1">
    {dates.map((date, index) => (
      <Text
        key={index}
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        className="flex-1 text-center"
      >
        {formatDate(date, "EEEEE")}
      </Text>
    ))}
  </View>
);
