import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/fragrance/banner";
import { FragranceNames } from "@/components/fragrance/fragranceNames";
import { attemptWrite } from "@/components/ui/actionFailure";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RatingRow } from "@/components/wear/ratingRow";
import { summarizeWear } from "@/components/wear/wearSummary";
import { joinFragranceNames } from "@/domain/model/fragrance";
import type { Wear } from "@/domain/model/wear";
import { useDiaryActions, useSlotFragrances } from "@/store/hooks";

export const WearCard = ({ wear }: { wear: Wear }): ReactNode => {
  const navigation = useNavigation();
  const { updateWear } = useDiaryActions();
  const fragrances = useSlotFragrances(wear.items);
  const detail = summarizeWear(wear);

  return (
    <Card>
      <Touchable
        aria-label={`${joinFragranceNames(fragrances)}, ${detail}`}
        onPress={() => navigation.navigate("WearDetail", { wearId: wear.id })}
      >
        <Banner fragrances={fragrances} />
        <View className="gap-0.5 px-4 py-3">
          <FragranceNames
            fragrances={fragrances}
            variant={fragrances.length === 1 ? "title" : "subtitle"}
            numberOfLines={3}
          />
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        </View>
      </Touchable>
      <Divider />
      <RatingRow
        ratingKey="overall"
        prompt={wear.overall === null ? "How was it?" : "Overall"}
        rating={wear.overall}
        onChange={(overall) => attemptWrite(() => updateWear(wear.id, { overall }))}
      />
    </Card>
  );
};
