import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { DatePickerSheet } from "@/components/calendar/datePickerSheet";
import { FieldError, useFieldError } from "@/components/form/fieldError";
import { LabeledField } from "@/components/form/labeledField";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/iconButton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatShortDate } from "@/lib/dateFormat";
import type { LocalDate } from "@/lib/localDate";
import { useToday } from "@/store/useToday";

const LABEL = "Purchase date";

interface PurchaseDateFieldProps {
  date: LocalDate | null;
  onChange: (date: LocalDate | null) => void;
}

export const PurchaseDateField = ({ date, onChange }: PurchaseDateFieldProps): ReactNode => {
  const today = useToday();
  const errorMessage = useFieldError();
  const [isPicking, setIsPicking] = useState(false);
  const dateLabel = date === null ? "Not set" : formatShortDate(date, today);

  return (
    <LabeledField label={LABEL}>
      <View className="border-border bg-card flex-row items-center rounded-lg border">
        <Touchable
          aria-label={LABEL}
          aria-valuetext={dateLabel}
          className="flex-1 flex-row items-center px-3.5 py-3"
          onPress={() => setIsPicking(true)}
        >
          <Text tone={date === null ? "muted" : "default"} className="flex-1 text-lg">
            {dateLabel}
          </Text>
          {date === null && <Icon name="calendar-outline" />}
        </Touchable>
        {date !== null && (
          <IconButton
            icon="close-circle"
            label="Clear purchase date"
            size={18}
            tone="inactive"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <FieldError message={errorMessage} />
      {isPicking && (
        <DatePickerSheet
          title="When did you buy it?"
          selectedDate={date}
          wears={[]}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </LabeledField>
  );
};
