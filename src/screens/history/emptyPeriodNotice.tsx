import type { ReactNode } from "react";
import { View } from "react-native";

import type { CalendarProps } from "@/components/calendar/calendar";
import { Notice } from "@/components/ui/notice";
import { listWearsInRange } from "@/domain/queries/history";
import { formatDate, formatShortDate } from "@/lib/dateFormat";
import { getMonthRange } from "@/lib/localDate";

interface EmptyPeriodNoticeProps extends Pick<
  CalendarProps,
  "wears" | "month" | "selectedDate" | "today"
> {
  isFiltered: boolean;
}

/** Explains a selected day, or else a displayed month, that has none of `wears`. */
export const EmptyPeriodNotice = ({
  wears,
  month,
  selectedDate,
  today,
  isFiltered,
}: EmptyPeriodNoticeProps): ReactNode => {
  const range =
    selectedDate === null ? getMonthRange(month) : { start: selectedDate, end: selectedDate };
  if (listWearsInRange(wears, range).length > 0) {
    return null;
  }
  const rangeLabel =
    selectedDate === null
      ? `in ${formatDate(month, "MMMM yyyy")}`
      : `on ${formatShortDate(selectedDate, today)}`;
  return (
    <View className="pt-4">
      <Notice
        icon="calendar-clear-outline"
        message={`${isFiltered ? "No matches" : "Nothing logged"} ${rangeLabel}.`}
      />
    </View>
  );
};
