import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FragranceArtwork } from "@/components/fragrance/fragranceArtwork";
import { getTintColor } from "@/components/fragrance/palette";
import { formatLastWorn } from "@/components/fragrance/usageLabels";
import { GRID_MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { FragranceUsage } from "@/domain/queries/indexedDiary";
import type { LocalDate } from "@/lib/localDate";

import { RankingSection } from "./rankingSection";

const STRIP_TILE_COUNT = 3;

interface TileProps {
  usage: FragranceUsage;
  today: LocalDate;
}

const Tile = ({ usage: { fragrance, lastWornDate }, today }: TileProps): ReactNode => {
  const navigation = useNavigation();
  const lastWornLabel = formatLastWorn(lastWornDate, today);
  return (
    <Touchable
      aria-label={`${fragrance.name}, ${lastWornLabel}`}
      onPress={() => navigation.navigate("FragranceDetail", { fragranceId: fragrance.id })}
    >
      <View
        className="mb-1.5 aspect-[7/6] w-full items-center justify-center overflow-hidden rounded-xl"
        style={{ backgroundColor: getTintColor(fragrance.color) }}
      >
        <FragranceArtwork
          fragrance={fragrance}
          bottleHeight={68}
          photoStyle={StyleSheet.absoluteFill}
        />
      </View>
      <Text className="font-serif" numberOfLines={2} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {fragrance.name}
      </Text>
      <Text variant="detail" tone="muted" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {lastWornLabel}
      </Text>
    </Touchable>
  );
};

interface StaleFragrancesSectionProps {
  usages: readonly FragranceUsage[];
  today: LocalDate;
}

/** The first `STRIP_TILE_COUNT` of `usages`, in columns of equal width. */
export const StaleFragrancesSection = ({
  usages,
  today,
}: StaleFragrancesSectionProps): ReactNode => (
  <RankingSection rankingName="stale" totalCount={usages.length} visibleCount={STRIP_TILE_COUNT}>
    <View className="flex-row gap-3">
      {Array.from({ length: STRIP_TILE_COUNT }, (_, index) => {
        const usage = usages[index];
        return (
          <View key={index} className="flex-1">
            {usage && <Tile usage={usage} today={today} />}
          </View>
        );
      })}
    </View>
  </RankingSection>
);
