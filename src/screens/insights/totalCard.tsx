import type { ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { GRID_MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { formatCount, formatNumber, pluralizeNoun } from "@/lib/numberFormat";

interface TotalCardProps {
  wearCount: number;
  period: string;
}

export const TotalCard = ({ wearCount, period }: TotalCardProps): ReactNode => (
  <Card
    accessible
    aria-label={`${formatCount(wearCount, "wear")} ${period}`}
    className="flex-1 py-3.5 pr-2 pl-4"
  >
    <Text variant="display" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
      {formatNumber(wearCount)}
    </Text>
    <Text variant="detail" tone="muted">
      {pluralizeNoun(wearCount, "Wear")} {period}
    </Text>
  </Card>
);
