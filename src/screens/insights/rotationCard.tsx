import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { HEX_BY_COLOR } from "@/components/fragrance/palette";
import { Thumbnail } from "@/components/fragrance/thumbnail";
import { RankingSection } from "@/components/ranking/rankingSection";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progressBar";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { getStatusBadgeLabel } from "@/domain/model/fragrance";
import { type FragranceWearCount, ROTATION_DAY_COUNT } from "@/domain/queries/rankings";
import { formatCount } from "@/lib/numberFormat";

import { PREVIEW_ROW_COUNT } from "./rankingPreview";

interface RotationRowProps extends FragranceWearCount {
  maxWearCount: number;
}

const RotationRow = ({ fragrance, wearCount, maxWearCount }: RotationRowProps): ReactNode => {
  const navigation = useNavigation();
  const badgeLabel = getStatusBadgeLabel(fragrance);
  return (
    <Touchable
      aria-label={`${fragrance.name}, ${formatCount(wearCount, "wear")} in ${ROTATION_DAY_COUNT} days`}
      className="flex-row items-center gap-3 py-1"
      onPress={() => navigation.navigate("FragranceDetail", { fragranceId: fragrance.id })}
    >
      <Thumbnail fragrances={[fragrance]} size={40} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text numberOfLines={1} className="shrink font-serif text-lg">
            {fragrance.name}
          </Text>
          {badgeLabel !== null && <Badge label={badgeLabel} />}
          <Text variant="strong" className="ml-auto">
            {wearCount}
          </Text>
        </View>
        <ProgressBar fraction={wearCount / maxWearCount} color={HEX_BY_COLOR[fragrance.color]} />
      </View>
    </Touchable>
  );
};

export const RotationCard = ({
  rotation,
}: {
  rotation: readonly FragranceWearCount[];
}): ReactNode => {
  const entries = rotation.slice(0, PREVIEW_ROW_COUNT);
  const maxWearCount = Math.max(...entries.map((entry) => entry.wearCount));
  return (
    <Card className="p-4">
      <RankingSection
        rankingName="rotation"
        totalCount={rotation.length}
        visibleCount={PREVIEW_ROW_COUNT}
      >
        <Text variant="detail" tone="muted" className="-mt-2.5 self-start pb-2">
          Last {ROTATION_DAY_COUNT} days
        </Text>
        {entries.map((entry) => (
          <RotationRow key={entry.fragrance.id} {...entry} maxWearCount={maxWearCount} />
        ))}
      </RankingSection>
    </Card>
  );
};
