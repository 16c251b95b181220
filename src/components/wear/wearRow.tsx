import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FragranceNames } from "@/components/fragrance/fragranceNames";
import { Thumbnail } from "@/components/fragrance/thumbnail";
import { describeRating, Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { joinFragranceNames } from "@/domain/model/fragrance";
import { getWeatherLabel, sumSprays, type Wear } from "@/domain/model/wear";
import { formatCount } from "@/lib/numberFormat";
import { joinDetails } from "@/lib/text";
import { useSlotFragrances } from "@/store/hooks";

interface WearRowProps {
  wear: Wear;
  /** Shown first in the detail line, in lists without date headings. */
  dateLabel?: string;
}

/** A row that opens Wear Detail. */
export const WearRow = ({ wear, dateLabel }: WearRowProps): ReactNode => {
  const navigation = useNavigation();
  const fragrances = useSlotFragrances(wear.items);
  const conditions = joinDetails([wear.occasion, getWeatherLabel(wear.weather)]);
  const detail = joinDetails([
    dateLabel ?? null,
    conditions || formatCount(sumSprays(wear.items), "spray"),
  ]);

  return (
    <Touchable
      aria-label={`${joinFragranceNames(fragrances)}, ${detail}, ${describeRating(wear.overall)}`}
      className="flex-row items-center gap-3 py-1.5"
      onPress={() => navigation.navigate("WearDetail", { wearId: wear.id })}
    >
      <Thumbnail fragrances={fragrances} size={56} />
      <View className="flex-1">
        <FragranceNames fragrances={fragrances} variant="name" numberOfLines={2} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="detail" tone="muted" numberOfLines={2} className="shrink">
            {detail}
          </Text>
          {wear.overall !== null && <Stars rating={wear.overall} />}
        </View>
      </View>
    </Touchable>
  );
};
