import type { ReactNode } from "react";
import { View } from "react-native";

import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Fragrance } from "@/domain/model/fragrance";
import { formatShortDate } from "@/lib/dateFormat";
import type { LocalDate } from "@/lib/localDate";
import { formatCurrency } from "@/lib/numberFormat";
import { joinDetails } from "@/lib/text";
import { useSettings } from "@/store/hooks";

const describePurchase = (
  { purchaseDate, price, status }: Fragrance,
  today: LocalDate,
  currency: string,
): string | null => {
  const dateLabel = purchaseDate === null ? null : formatShortDate(purchaseDate, today);
  if (price === 0) {
    return joinDetails(["A gift", dateLabel]);
  }
  const priceLabel = price === null ? null : formatCurrency(price, currency);
  if (dateLabel !== null) {
    return priceLabel === null ? `Bought ${dateLabel}` : `Bought ${dateLabel} for ${priceLabel}`;
  }
  if (priceLabel === null) {
    return null;
  }
  return status === "owned" ? `Bought for ${priceLabel}` : `Priced at ${priceLabel}`;
};

interface NotesSectionProps {
  fragrance: Fragrance;
  today: LocalDate;
}

export const NotesSection = ({ fragrance, today }: NotesSectionProps): ReactNode => {
  const purchase = describePurchase(fragrance, today, useSettings().currency);
  if (fragrance.notesText === "" && purchase === null) {
    return null;
  }
  return (
    <Section title={fragrance.notesText === "" ? "Purchase" : "Notes"}>
      <View className="gap-1">
        {fragrance.notesText !== "" && <Text selectable>{fragrance.notesText}</Text>}
        {purchase !== null && (
          <Text variant="detail" tone="muted">
            {purchase}
          </Text>
        )}
      </View>
    </Section>
  );
};
