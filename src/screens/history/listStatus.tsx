import type { ReactNode } from "react";
import { View } from "react-native";

import { Illustration } from "@/components/fragrance/illustration";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/emptyState";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import type { Wear } from "@/domain/model/wear";
import { isFilterActive, listWearsInRange, type WearFilter } from "@/domain/queries/history";
import { formatDate, formatShortDate } from "@/lib/dateFormat";
import { getMonthRange, type LocalDate, type LocalMonth } from "@/lib/localDate";
import { formatCount } from "@/lib/numberFormat";

interface ListStatusProps {
  filter: WearFilter;
  matchingWears: readonly Wear[];
  month: LocalMonth;
  selectedDate: LocalDate | null;
  today: LocalDate;
  onClearFilter: () => void;
}

/** The match count, and the explanation of an empty result, day or month. */
export const ListStatus = ({
  filter,
  matchingWears,
  month,
  selectedDate,
  today,
  onClearFilter,
}: ListStatusProps): ReactNode => {
  if (matchingWears.length === 0) {
    return (
      <EmptyState
        artwork={<Illustration name="noMatch" height={72} />}
        title="No wears match"
        message="Try removing a filter."
      >
        <Button label="Clear filters" onPress={onClearFilter} />
      </EmptyState>
    );
  }

  const isFiltered = isFilterActive(filter);
  const range =
    selectedDate === null ? getMonthRange(month) : { start: selectedDate, end: selectedDate };
  const rangeLabel =
    selectedDate === null
      ? `in ${formatDate(month, "MMMM yyyy")}`
      : `on ${formatShortDate(selectedDate, today)}`;

  return (
    <View className="pt-1">
      {isFiltered && (
        <View className="-mb-2 pt-4">
          <Section
            title={formatCount(matchingWears.length, "matching wear")}
            action={{ label: "Clear filters", onPress: onClearFilter }}
          />
        </View>
      )}
      {listWearsInRange(matchingWears, range).length === 0 && (
        <View className="pt-3">
          <Notice
            icon="calendar-clear-outline"
            message={`${isFiltered ? "No matches" : "Nothing logged"} ${rangeLabel}.`}
          />
        </View>
      )}
    </View>
  );
};
