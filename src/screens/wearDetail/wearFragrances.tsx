import { useNavigation } from "@react-navigation/native";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/fragrance/banner";
import { FragranceRow } from "@/components/fragrance/fragranceRow";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { MIN_COMBINATION_SIZE } from "@/domain/model/combination";
import { getStatusBadgeLabel } from "@/domain/model/fragrance";
import type { Wear } from "@/domain/model/wear";
import { countSprays } from "@/domain/queries/usedVolume";
import { formatCount } from "@/lib/numberFormat";
import { useSlotFragrances } from "@/store/hooks";

import { CombinationLink } from "./combinationLink";

export const WearFragrances = ({ wear }: { wear: Wear }): ReactNode => {
  const navigation = useNavigation();
  const fragrances = useSlotFragrances(wear.items);
  return (
    <View>
      <Banner fragrances={fragrances} className="mb-1 rounded-2xl" />
      {fragrances.map((fragrance, index) => {
        const spraysLabel = formatCount(countSprays([wear], fragrance.id), "spray");
        return (
          <Fragment key={fragrance.id}>
            {index > 0 && <Divider />}
            <FragranceRow
              fragrance={fragrance}
              details={[fragrance.house, getStatusBadgeLabel(fragrance)]}
              valueLabel={spraysLabel}
              thumbnailSize={44}
              className="py-2"
              onPress={() => navigation.navigate("FragranceDetail", { fragranceId: fragrance.id })}
            >
              <View className="flex-row items-center gap-2">
                <Text variant="detail" tone="muted">
                  {spraysLabel}
                </Text>
                <Icon name="chevron-forward" size={18} tone="inactive" />
              </View>
            </FragranceRow>
          </Fragment>
        );
      })}
      {wear.items.length >= MIN_COMBINATION_SIZE && <CombinationLink slots={wear.items} />}
    </View>
  );
};
