import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { FragranceRow } from "@/components/fragrance/fragranceRow";
import { formatLastWorn, formatUnwornCost } from "@/components/fragrance/usageLabels";
import { Text } from "@/components/ui/text";
import { type Fragrance, getStatusBadgeLabel } from "@/domain/model/fragrance";
import type { FragranceCost } from "@/domain/queries/costPerWear";
import type { FragranceUsage } from "@/domain/queries/indexedDiary";
import type { FragranceWearCount } from "@/domain/queries/rankings";
import type { LocalDate } from "@/lib/localDate";
import { formatCount, formatCurrency } from "@/lib/numberFormat";
import { joinDetails } from "@/lib/text";
import { useSettings } from "@/store/hooks";

interface RankingRowProps {
  fragrance: Fragrance;
  detail: string;
  value?: string;
}

const RankingRow = ({ fragrance, detail, value }: RankingRowProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <FragranceRow
      fragrance={fragrance}
      details={[detail, getStatusBadgeLabel(fragrance)]}
      valueLabel={value}
      className="py-2"
      onPress={() => navigation.navigate("FragranceDetail", { fragranceId: fragrance.id })}
    >
      <Text variant="label" className="font-sans-semibold">
        {value}
      </Text>
    </FragranceRow>
  );
};

export const WearCountRow = ({ fragrance, wearCount }: FragranceWearCount): ReactNode => (
  <RankingRow
    fragrance={fragrance}
    detail={fragrance.house}
    value={formatCount(wearCount, "wear")}
  />
);

export const LastWornRow = ({
  fragrance,
  lastWornDate,
  today,
}: FragranceUsage & { today: LocalDate }): ReactNode => (
  <RankingRow
    fragrance={fragrance}
    detail={fragrance.house}
    value={formatLastWorn(lastWornDate, today)}
  />
);

export const CostRow = ({ fragrance, price, wearCount, costPerWear }: FragranceCost): ReactNode => {
  const { currency } = useSettings();
  if (costPerWear === null) {
    return <RankingRow fragrance={fragrance} detail={formatUnwornCost(price, currency)} />;
  }
  return (
    <RankingRow
      fragrance={fragrance}
      detail={joinDetails([formatCurrency(price, currency), formatCount(wearCount, "wear")])}
      value={formatCurrency(costPerWear, currency)}
    />
  );
};
