import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { formatShortDate } from "@/lib/dateFormat";
import type { LocalDate } from "@/lib/localDate";

interface LogForDateButtonProps {
  date: LocalDate;
  today: LocalDate;
}

export const LogForDateButton = ({ date, today }: LogForDateButtonProps): ReactNode => {
  const navigation = useNavigation();
  if (date > today) {
    return null;
  }
  return (
    <Button
      icon="add"
      label={`Log a wear for ${formatShortDate(date, today)}`}
      variant="outline"
      className="mt-3"
      onPress={() => navigation.navigate("WearEditor", { prefill: { date } })}
    />
  );
};
