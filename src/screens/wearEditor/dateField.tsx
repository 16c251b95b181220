import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { DatePickerSheet } from "@/components/calendar/datePickerSheet";
import { FieldError, useFieldError } from "@/components/form/fieldError";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { formatShortDate } from "@/lib/dateFormat";
import { addLocalDays, type LocalDate } from "@/lib/localDate";
import { useDiary } from "@/store/hooks";

interface DateFieldProps {
  date: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

export const DateField = ({ date, today, onChange }: DateFieldProps): ReactNode => {
  const { wears } = useDiary();
  const errorMessage = useFieldError();
  const [isPicking, setIsPicking] = useState(false);
  const yesterday = addLocalDays(today, -1);
  const isOtherDate = date !== today && date !== yesterday;

  return (
    <View className="-mb-1">
      <ChipGroup>
        <Chip label="Today" isSelected={date === today} onPress={() => onChange(today)} />
        <Chip
          label="Yesterday"
          isSelected={date === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <Chip
          icon="calendar-outline"
          label={isOtherDate ? formatShortDate(date, today) : "Pick a date"}
          isSelected={isOtherDate}
          onPress={() => setIsPicking(true)}
        />
      </ChipGroup>
      <FieldError message={errorMessage} />
      {isPicking && (
        <DatePickerSheet
          title="When did you wear it?"
          selectedDate={date}
          wears={wears}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
};
