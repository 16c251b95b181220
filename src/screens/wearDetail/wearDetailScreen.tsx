import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useLayoutEffect } from "react";
import { ScrollView, View } from "react-native";

import { DeletedRecordExit } from "@/components/deletedRecordExit";
import { attemptWrite } from "@/components/ui/actionFailure";
import { BottomBar } from "@/components/ui/bottomBar";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { RatingRow } from "@/components/wear/ratingRow";
import { RatingsCard } from "@/components/wear/ratingsCard";
import { toWearDetails } from "@/domain/input/wearInput";
import type { Wear } from "@/domain/model/wear";
import { findById } from "@/domain/queries/indexedDiary";
import { formatLongDate } from "@/lib/dateFormat";
import type { StackScreenProps } from "@/navigation/routes";
import { useDiary, useDiaryActions } from "@/store/hooks";
import { useToday } from "@/store/useToday";

import { ConditionsCard } from "./conditionsCard";
import { WearFragrances } from "./wearFragrances";

const WearDetail = ({ wear }: { wear: Wear }): ReactNode => {
  const navigation = useNavigation();
  const today = useToday();
  const { updateWear } = useDiaryActions();
  const title = formatLongDate(wear.date, today);

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-5 pt-1 pb-6"
      >
        <WearFragrances wear={wear} />
        <ConditionsCard wear={wear} />
        <RatingsCard
          renderRow={(ratingKey) => (
            <RatingRow
              ratingKey={ratingKey}
              rating={wear[ratingKey]}
              onChange={(rating) =>
                attemptWrite(() => updateWear(wear.id, { [ratingKey]: rating }))
              }
            />
          )}
        />
        {wear.note !== "" && (
          <Text selectable variant="name" className="pt-1">
            {wear.note}
          </Text>
        )}
      </ScrollView>
      <BottomBar>
        <View className="flex-row flex-wrap gap-3">
          <Button
            icon="copy-outline"
            label="Duplicate"
            variant="outline"
            className="min-w-[45%] grow"
            onPress={() =>
              navigation.navigate("WearEditor", {
                prefill: { ...toWearDetails(wear), date: today },
              })
            }
          />
          <Button
            label="Edit"
            className="min-w-[45%] grow"
            onPress={() => navigation.navigate("WearEditor", { wearId: wear.id })}
          />
        </View>
      </BottomBar>
    </>
  );
};

export const WearDetailScreen = ({ route }: StackScreenProps<"WearDetail">): ReactNode => {
  const wear = findById(useDiary().wears, route.params.wearId);
  return wear ? <WearDetail wear={wear} /> : <DeletedRecordExit />;
};
