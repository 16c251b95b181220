import { useCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Wear } from "@/domain/model/wear";
import { groupFragrancesByDate, listWearsInRange } from "@/domain/queries/history";
import {
  getMonth,
  getMonthRange,
  listCalendarWeeks,
  type LocalDate,
  type LocalMonth,
} from "@/lib/localDate";
import { useDiary } from "@/store/hooks";

import { DayCell } from "./dayCell";
import { WeekdayLabels } from "./weekdayLabels";

export interface MonthGridProps {
  month: LocalMonth;
  today: LocalDate;
  /** The wears to mark, newest first. */
  wears: readonly Wear[];
  selectedDate: LocalDate | null;
  onDayPress: (date: LocalDate) => void;
}

export const MonthGrid = ({
  month,
  today,
  wears,
  selectedDate,
  onDayPress,
}: MonthGridProps): ReactNode => {
  const diary = useDiary();
  const [deviceCalendar] = useCalendars();
  // expo-localization numbers Sunday as 1.
  const weeks = listCalendarWeeks(month, (deviceCalendar.firstWeekday ?? 1) - 1);
  const fragrancesByDate = groupFragrancesByDate(
    diary,
    listWearsInRange(wears, getMonthRange(month)),
  );

  // Cells are keyed by index, so that a month change updates them instead of mounting new ones.
  return (
    <View className="gap-1">
      <WeekdayLabels dates={weeks[0] ?? []} />
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-1">
          {dates.map((date, dayIndex) =>
            getMonth(date) === month ? (
              <DayCell
                key={dayIndex}
                date={date}
                today={today}
                fragrances={fragrancesByDate.get(date)}
                isSelected={date === selectedDate}
                onPress={onDayPress}
              />
            ) : (
              <View key={dayIndex} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
};
