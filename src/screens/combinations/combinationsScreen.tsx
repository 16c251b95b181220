import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { CombinationCard } from "@/components/combination/combinationCard";
import {
  NO_COMBINATIONS_MESSAGE,
  NO_COMBINATIONS_TITLE,
} from "@/components/combination/combinationLabels";
import { CombinationMenu } from "@/components/combination/combinationMenu";
import { Illustration } from "@/components/fragrance/illustration";
import { Button } from "@/components/ui/button";
import { EmptyScreen } from "@/components/ui/emptyState";
import { List } from "@/components/ui/list";
import {
  buildCombinationSlots,
  type CombinationUsage,
  listCombinationUsages,
} from "@/domain/queries/combinations";
import type { StackScreenProps } from "@/navigation/routes";
import { useDiary } from "@/store/hooks";

export const CombinationsScreen = ({ navigation }: StackScreenProps<"Combinations">): ReactNode => {
  const usages = listCombinationUsages(useDiary());

  if (usages.length === 0) {
    return (
      <EmptyScreen
        artwork={<Illustration name="layering" />}
        title={NO_COMBINATIONS_TITLE}
        message={NO_COMBINATIONS_MESSAGE}
      >
        <Button icon="add" label="Log a wear" onPress={() => navigation.navigate("WearEditor")} />
      </EmptyScreen>
    );
  }

  const renderCard = (usage: CombinationUsage): ReactElement => {
    const openEditor = (): void =>
      navigation.navigate("WearEditor", { prefill: { slots: buildCombinationSlots(usage) } });
    const openWears = (): void =>
      navigation.navigate("CombinationDetail", { combinationId: usage.combination.id });
    return (
      <View className="pt-1 pb-2">
        <CombinationCard usage={usage} onPress={openEditor}>
          <CombinationMenu
            combination={usage.combination}
            leadingItems={[{ icon: "list-outline", label: "See wears", onPress: openWears }]}
          />
        </CombinationCard>
      </View>
    );
  };

  return (
    <List
      data={usages}
      keyExtractor={(usage) => usage.combination.id}
      renderItem={({ item }) => renderCard(item)}
    />
  );
};
