import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FavoriteButton } from "@/components/fragrance/favoriteButton";
import { FragranceRow } from "@/components/fragrance/fragranceRow";
import { NEVER_WORN_LABEL } from "@/components/fragrance/usageLabels";
import { Badge } from "@/components/ui/badge";
import { useIsCompactLayout, useIsLargeText } from "@/components/ui/layoutSize";
import { Text } from "@/components/ui/text";
import { FORM_LABELS, getAddedDate, getStatusBadgeLabel } from "@/domain/model/fragrance";
import type { CollectionSegment, CollectionSort } from "@/domain/queries/collection";
import type { FragranceUsage } from "@/domain/queries/indexedDiary";
import { formatShortDate } from "@/lib/dateFormat";
import type { LocalDate } from "@/lib/localDate";
import { formatCount, formatNumber, pluralizeNoun } from "@/lib/numberFormat";
import { joinDetails } from "@/lib/text";

interface CollectionRowProps extends FragranceUsage {
  segment: CollectionSegment;
  sort: CollectionSort;
  today: LocalDate;
}

/** Returns the date that the list is sorted by, or null for the other sorts. */
const getSortDateLabel = ({
  fragrance,
  lastWornDate,
  sort,
  today,
}: CollectionRowProps): string | null => {
  if (sort === "dateAdded") {
    return `Added ${formatShortDate(getAddedDate(fragrance), today)}`;
  }
  if (sort === "lastWorn") {
    return lastWornDate === null
      ? NEVER_WORN_LABEL
      : `Worn ${formatShortDate(lastWornDate, today)}`;
  }
  return null;
};

export const CollectionRow = (props: CollectionRowProps): ReactNode => {
  const { fragrance, wearCount, segment } = props;
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeText();
  const badgeLabel = segment === "all" ? getStatusBadgeLabel(fragrance) : null;
  const dateLabel = getSortDateLabel(props);

  const footer = (badgeLabel !== null || dateLabel !== null) && (
    <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
      {badgeLabel !== null && <Badge label={badgeLabel} />}
      {dateLabel !== null && <Text variant="detail">{dateLabel}</Text>}
    </View>
  );

  return (
    <View className="flex-row items-center">
      <FragranceRow
        fragrance={fragrance}
        details={[fragrance.house, FORM_LABELS[fragrance.form]]}
        footer={footer}
        valueLabel={joinDetails([badgeLabel, dateLabel, formatCount(wearCount, "wear")])}
        thumbnailSize={isCompact ? 44 : 58}
        className="flex-1"
        onPress={() => navigation.navigate("FragranceDetail", { fragranceId: fragrance.id })}
      >
        <View className={isLargeText ? "flex-row items-baseline gap-1.5" : "items-end"}>
          <Text variant="strong">{formatNumber(wearCount)}</Text>
          <Text variant="caption" tone="muted">
            {pluralizeNoun(wearCount, "wear")}
          </Text>
        </View>
      </FragranceRow>
      <View className="-mr-2.5">
        <FavoriteButton fragrance={fragrance} />
      </View>
    </View>
  );
};
