import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";

import { Calendar, type CalendarProps } from "@/components/calendar/calendar";
import { DateHeading } from "@/components/calendar/dateHeading";
import { List, SCREEN_PADDING } from "@/components/ui/list";
import { Section } from "@/components/ui/section";
import { WearRow } from "@/components/wear/wearRow";
import type { Wear } from "@/domain/model/wear";
import {
  isFilterActive,
  listWearsOnDate,
  listWearsThroughMonth,
  type WearFilter,
} from "@/domain/queries/history";
import { formatCount } from "@/lib/numberFormat";

import { EmptyPeriodNotice } from "./emptyPeriodNotice";
import { LogForDateButton } from "./logForDateButton";

interface HistoryListProps extends CalendarProps {
  /** The filter that `wears` match. */
  filter: WearFilter;
  onClearFilter: () => void;
}

/** The calendar and, scrolling with it, the wears grouped by day. */
export const HistoryList = ({
  filter,
  onClearFilter,
  ...calendarProps
}: HistoryListProps): ReactNode => {
  const { wears, month, selectedDate, today } = calendarProps;
  const listRef = useRef<FlashListRef<Wear>>(null);
  useScrollToTop(listRef);

  // The filter bar and Today's week strip can narrow the list while it is scrolled down.
  useEffect(() => {
    if (selectedDate !== null || isFilterActive(filter)) {
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [selectedDate, filter]);

  const isFiltered = isFilterActive(filter);
  const listedWears =
    selectedDate === null
      ? listWearsThroughMonth(wears, month, today)
      : listWearsOnDate(wears, selectedDate);

  const header = (
    <View className="pb-1">
      <Calendar {...calendarProps} />
      {isFiltered && (
        <View className="-mb-3 pt-5">
          <Section
            title={formatCount(listedWears.length, "matching wear")}
            action={{ label: "Clear filters", onPress: onClearFilter }}
          />
        </View>
      )}
      <EmptyPeriodNotice {...calendarProps} isFiltered={isFiltered} />
    </View>
  );

  return (
    <List
      ref={listRef}
      data={listedWears}
      keyExtractor={(wear) => wear.id}
      renderItem={({ item, index }) => (
        <View>
          {item.date !== listedWears[index - 1]?.date && (
            <DateHeading date={item.date} today={today} className="pt-3" />
          )}
          <WearRow wear={item} />
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        selectedDate === null ? null : <LogForDateButton date={selectedDate} today={today} />
      }
      bottomPadding={SCREEN_PADDING}
    />
  );
};
