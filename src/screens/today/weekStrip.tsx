import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { DayCell } from "@/components/calendar/dayCell";
import { WeekdayLabels } from "@/components/calendar/weekdayLabels";
import { groupFragrancesByDate, listWearsInRange } from "@/domain/queries/history";
import { DAYS_PER_WEEK, getTrailingRange, listDates, type LocalDate } from "@/lib/localDate";
import { useDiary } from "@/store/hooks";

/** The last seven days. An empty day opens the editor, and a filled one opens History. */
export const WeekStrip = ({ today }: { today: LocalDate }): ReactNode => {
  const navigation = useNavigation();
  const diary = useDiary();
  const range = getTrailingRange(today, DAYS_PER_WEEK);
  const dates = listDates(range);
  const fragrancesByDate = groupFragrancesByDate(diary, listWearsInRange(diary.wears, range));

  const openDay = (date: LocalDate): void => {
    if (fragrancesByDate.has(date)) {
      navigation.navigate("Tabs", {
        screen: "History",
        params: { selectedDate: date },
      });
    } else {
      navigation.navigate("WearEditor", { prefill: { date } });
    }
  };

  return (
    <View className="gap-1">
      <WeekdayLabels dates={dates} />
      <View className="flex-row gap-1">
        {dates.map((date) => (
          <DayCell
            key={date}
            date={date}
            today={today}
            fragrances={fragrancesByDate.get(date)}
            onPress={openDay}
          />
        ))}
      </View>
    </View>
  );
};
