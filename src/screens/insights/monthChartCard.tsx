import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { MonthTotal } from "@/domain/queries/wearTotals";
import { formatMonth } from "@/lib/dateFormat";
import type { LocalDate, LocalMonth } from "@/lib/localDate";
import { formatCount } from "@/lib/numberFormat";

import { MonthBar } from "./monthBar";

interface MonthChartCardProps {
  /** Oldest first. */
  totals: readonly MonthTotal[];
  today: LocalDate;
}

export const MonthChartCard = ({ totals, today }: MonthChartCardProps): ReactNode => {
  const [pressedMonth, setPressedMonth] = useState<LocalMonth | null>(null);
  const selectedTotal = totals.find((total) => total.month === pressedMonth) ?? totals.at(-1);
  const maxWearCount = Math.max(1, ...totals.map((total) => total.wearCount));

  return (
    <Card className="p-4">
      <Section title="Wears per month" hint={`Last ${totals.length} months`}>
        <View className="-mx-0.5 flex-row">
          {totals.map((total) => (
            <MonthBar
              key={total.month}
              {...total}
              maxWearCount={maxWearCount}
              isSelected={total === selectedTotal}
              onPress={() => setPressedMonth(total.month)}
            />
          ))}
        </View>
        {selectedTotal && (
          <Text variant="detail" tone="muted" className="pt-2">
            <Text variant="detail" className="font-sans-semibold">
              {formatMonth(selectedTotal.month, today)}
            </Text>
            {` · ${formatCount(selectedTotal.wearCount, "wear")}`}
            {selectedTotal.mostWornFragrance &&
              ` · Most worn: ${selectedTotal.mostWornFragrance.name}`}
          </Text>
        )}
      </Section>
    </Card>
  );
};
