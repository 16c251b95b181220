import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/form/fieldError";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/iconButton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { FUTURE_DATE_MESSAGE } from "@/domain/input/dateInput";
import { formatDate } from "@/lib/dateFormat";
import {
  addLocalMonths,
  getMonth,
  getYear,
  type LocalDate,
  type LocalMonth,
} from "@/lib/localDate";

import { MonthGrid, type MonthGridProps } from "./monthGrid";
import { MonthPicker } from "./monthPicker";

export interface CalendarProps extends MonthGridProps {
  /** The latest day that can be pressed: `today`, or a stored date that travel has put after it. */
  lastDate: LocalDate;
  onMonthChange: (month: LocalMonth) => void;
}

/** The month calendar of History and of the date pickers. */
export const Calendar = ({
  lastDate,
  onMonthChange,
  onDayPress,
  ...gridProps
}: CalendarProps): ReactNode => {
  const { month, today } = gridProps;
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const [hasPressedFutureDay, setHasPressedFutureDay] = useState(false);
  const lastMonth = getMonth(lastDate);

  const showMonth = (newMonth: LocalMonth): void => {
    setIsPickingMonth(false);
    setHasPressedFutureDay(false);
    onMonthChange(newMonth);
  };

  const handleDayPress = (date: LocalDate): void => {
    setHasPressedFutureDay(date > lastDate);
    if (date <= lastDate) {
      onDayPress(date);
    }
  };

  return (
    <View className="gap-1">
      <View className="-mr-3 flex-row flex-wrap items-center">
        <Touchable
          aria-label={`${formatDate(month, "MMMM yyyy")}, choose month and year`}
          aria-expanded={isPickingMonth}
          className="flex-row items-center gap-1.5"
          onPress={() => setIsPickingMonth(!isPickingMonth)}
        >
          <Text variant="heading">{formatDate(month, "MMMM")}</Text>
          <Text tone="muted" className="text-lg">
            {getYear(month)}
          </Text>
          <Icon name={isPickingMonth ? "chevron-up" : "chevron-down"} size={14} tone="muted" />
        </Touchable>
        <View className="ml-auto flex-row items-center">
          {month !== getMonth(today) && (
            <Touchable
              aria-label="Go to today"
              className="justify-center px-2"
              onPress={() => showMonth(getMonth(today))}
            >
              <Text variant="label">Today</Text>
            </Touchable>
          )}
          <IconButton
            icon="chevron-back"
            label="Previous month"
            onPress={() => showMonth(addLocalMonths(month, -1))}
          />
          <IconButton
            icon="chevron-forward"
            label="Next month"
            disabled={month >= lastMonth}
            onPress={() => showMonth(addLocalMonths(month, 1))}
          />
        </View>
      </View>
      {isPickingMonth ? (
        <MonthPicker displayedMonth={month} lastMonth={lastMonth} onPick={showMonth} />
      ) : (
        <MonthGrid {...gridProps} onDayPress={handleDayPress} />
      )}
      {hasPressedFutureDay && <FieldError message={FUTURE_DATE_MESSAGE} />}
    </View>
  );
};
