import type { ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/lib/dateFormat";
import type { CsvReview, DateOrderQuestion } from "@/store/useCsvReview";

interface DateOrderCardProps {
  question: DateOrderQuestion;
  onSelect: CsvReview["selectDateOrder"];
}

export const DateOrderCard = ({ question, onSelect }: DateOrderCardProps): ReactNode => (
  <Card className="gap-1 p-4 pb-3">
    <Text role="heading" variant="heading">
      Which date is {question.ambiguousCell}?
    </Text>
    <Text variant="detail" tone="muted" className="pb-1">
      Every purchase date in this file is read the same way.
    </Text>
    <ChipGroup>
      {question.readings.map(({ order, date }) => (
        <Chip
          key={order}
          label={formatDate(date, "MMMM d")}
          isSelected={order === question.selectedOrder}
          onPress={() => onSelect(order)}
        />
      ))}
    </ChipGroup>
  </Card>
);
