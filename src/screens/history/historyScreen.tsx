import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Illustration } from "@/components/fragrance/illustration";
import { Button } from "@/components/ui/button";
import { EmptyScreen } from "@/components/ui/emptyState";
import { EMPTY_WEAR_FILTER, filterWears, type WearFilter } from "@/domain/queries/history";
import { getLaterDate, getMonth, type LocalDate, type LocalMonth } from "@/lib/localDate";
import type { TabScreenProps } from "@/navigation/routes";
import { useDiary } from "@/store/hooks";
import { useToday } from "@/store/useToday";

import { FilterBar } from "./filterBar";
import { HistoryList } from "./historyList";

/** Keeps its state in route params, so that Today can open it on a day with no filter. */
export const HistoryScreen = ({
  route,
  navigation: tabNavigation,
}: TabScreenProps<"History">): ReactNode => {
  const navigation = useNavigation();
  const diary = useDiary();
  const today = useToday();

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

  const filter = route.params?.filter ?? EMPTY_WEAR_FILTER;
  const selectedDate = route.params?.selectedDate ?? null;
  const month = getMonth(selectedDate ?? route.params?.month ?? today);
  const matchingWears = filterWears(diary, filter);

  const setFilter = (newFilter: WearFilter): void => tabNavigation.setParams({ filter: newFilter });
  const clearFilter = (): void => setFilter(EMPTY_WEAR_FILTER);

  const showMonth = (newMonth: LocalMonth): void =>
    tabNavigation.setParams({
      month: newMonth === getMonth(today) ? undefined : newMonth,
      selectedDate: undefined,
    });

  const toggleDay = (date: LocalDate): void =>
    date === selectedDate ? showMonth(month) : tabNavigation.setParams({ selectedDate: date });

  return (
    <View className="flex-1">
      <FilterBar filter={filter} onChange={setFilter} />
      {matchingWears.length === 0 ? (
        <EmptyScreen
          artwork={<Illustration name="noMatch" />}
          title="No wears match"
          message="Nothing in your diary fits these filters."
        >
          <Button label="Clear filters" onPress={clearFilter} />
        </EmptyScreen>
      ) : (
        <HistoryList
          wears={matchingWears}
          month={month}
          selectedDate={selectedDate}
          today={today}
          lastDate={getLaterDate(today, latestWear.date)}
          filter={filter}
          onMonthChange={showMonth}
          onDayPress={toggleDay}
          onClearFilter={clearFilter}
        />
      )}
    </View>
  );
};
