import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Sheet } from "@/components/ui/sheet";
import type { Wear } from "@/domain/model/wear";
import { getLaterDate, getMonth, type LocalDate } from "@/lib/localDate";
import { useToday } from "@/store/useToday";

import { Calendar } from "./calendar";

interface DatePickerSheetProps {
  title: string;
  selectedDate: LocalDate | null;
  /** The wears to mark, newest first. */
  wears: readonly Wear[];
  onPick: (date: LocalDate) => void;
  onClose: () => void;
}

export const DatePickerSheet = ({
  title,
  selectedDate,
  wears,
  onPick,
  onClose,
}: DatePickerSheetProps): ReactNode => {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(selectedDate ?? today));
  return (
    <Sheet title={title} onClose={onClose}>
      {/* Room for six weeks and an error, so that the arrows stay in position between months. */}
      <View className="min-h-94 px-5">
        <Calendar
          month={month}
          today={today}
          lastDate={getLaterDate(today, selectedDate ?? today)}
          wears={wears}
          selectedDate={selectedDate}
          onMonthChange={setMonth}
          onDayPress={(date) => {
            onClose();
            onPick(date);
          }}
        />
      </View>
    </Sheet>
  );
};
