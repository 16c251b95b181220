import { useNavigation, useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";

import { Calendar } from "@/components/calendar/calendar";
import { DateHeading } from "@/components/calendar/dateHeading";
import { Illustration } from "@/components/fragrance/illustration";
import { Button } from "@/components/ui/button";
import { EmptyScreen } from "@/components/ui/emptyState";
import { List, SCREEN_PADDING } from "@/components/ui/list";
import { WearRow } from "@/components/wear/wearRow";
import type { Wear } from "@/domain/model/wear";
import {
  EMPTY_WEAR_FILTER,
  filterWears,
  listWearsOnDate,
  listWearsThroughMonth,
  type WearFilter,
} from "@/domain/queries/history";
import { getLaterDate, getMonth, type LocalMonth } from "@/lib/localDate";
import type { TabScreenProps } from "@/navigation/routes";
import { useDiary } from "@/store/hooks";
import { useToday } from "@/store/useToday";

import { FilterBar } from "./filterBar";
import { ListStatus } from "./listStatus";
import { LogForDateButton } from "./logForDateButton";

export const HistoryScreen = ({
  route,
  navigation: tabNavigation,
}: TabScreenProps<"History">): ReactNode => {
  const navigation = useNavigation();
  const diary = useDiary();
  const today = useToday();
  const listRef = useRef<FlashListRef<Wear>>(null);
  useScrollToTop(listRef);

  const selectedDate = route.params?.selectedDate ?? null;
  const month = getMonth(selectedDate ?? route.params?.month ?? today);
  const filter = route.params?.filter ?? EMPTY_WEAR_FILTER;

  // Today's week strip can select a day while this list is scrolled down.
  useEffect(() => {
    if (selectedDate !== null) {
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [selectedDate]);

  const [latestWear] = diary.wears;
  if (latestWear === undefined) {
    return (
      <EmptyScreen
        artwork={<Illustration name="diary" />}
        title="Your diary is empty"
        message="Each wear you log adds its color to your calendar."
      >
        <Button icon="add" label="Log a wear" onPress={() => navigation.navigate("WearEditor")} />
      </EmptyScreen>
    );
  }

  const matchingWears = filterWears(diary, filter);
  const listedWears =
    selectedDate === null
      ? listWearsThroughMonth(matchingWears, month, today)
      : listWearsOnDate(matchingWears, selectedDate);

  const changeFilter = (newFilter: WearFilter): void => {
    listRef.current?.scrollToTop({ animated: false });
    tabNavigation.setParams({ filter: newFilter });
  };

  const showMonth = (newMonth: LocalMonth): void =>
    tabNavigation.setParams({
      month: newMonth === getMonth(today) ? undefined : newMonth,
      selectedDate: undefined,
    });

  const calendar = (
    <View>
      <Calendar
        month={month}
        today={today}
        lastDate={getLaterDate(today, latestWear.date)}
        wears={matchingWears}
        selectedDate={selectedDate}
        onMonthChange={showMonth}
        onDayPress={(date) =>
          date === selectedDate ? showMonth(month) : tabNavigation.setParams({ selectedDate: date })
        }
      />
      <ListStatus
        filter={filter}
        matchingWears={matchingWears}
        month={month}
        selectedDate={selectedDate}
        today={today}
        onClearFilter={() => changeFilter(EMPTY_WEAR_FILTER)}
      />
    </View>
  );

  return (
    <View className="flex-1">
      <FilterBar filter={filter} onChange={changeFilter} />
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
        ListHeaderComponent={calendar}
        ListFooterComponent={
          selectedDate === null ? null : <LogForDateButton date={selectedDate} today={today} />
        }
        bottomPadding={SCREEN_PADDING}
      />
    </View>
  );
};
