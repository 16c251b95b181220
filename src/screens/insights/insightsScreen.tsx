import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";

import { CombinationsSection } from "@/components/combination/combinationsSection";
import { Illustration } from "@/components/fragrance/illustration";
import { CostRow, WearCountRow } from "@/components/ranking/rankingRows";
import { StaleFragrancesSection } from "@/components/ranking/staleFragrancesSection";
import { Button } from "@/components/ui/button";
import { EmptyScreen } from "@/components/ui/emptyState";
import { buildInsights } from "@/domain/queries/insights";
import { useDiary } from "@/store/hooks";
import { useToday } from "@/store/useToday";

import { MonthChartCard } from "./monthChartCard";
import { RankingPreview } from "./rankingPreview";
import { RotationCard } from "./rotationCard";
import { TotalCard } from "./totalCard";

export const InsightsScreen = (): ReactNode => {
  const navigation = useNavigation();
  const diary = useDiary();
  const today = useToday();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  if (diary.wears.length === 0) {
    return (
      <EmptyScreen
        artwork={<Illustration name="chart" />}
        title="Log wears to see insights"
        message="See what you reach for most, what you overlook and what each wear costs."
      >
        <Button icon="add" label="Log a wear" onPress={() => navigation.navigate("WearEditor")} />
        <Button
          label="Combinations"
          variant="outline"
          onPress={() => navigation.navigate("Combinations")}
        />
      </EmptyScreen>
    );
  }

  const insights = buildInsights(diary, today);
  return (
    <ScrollView ref={scrollViewRef} contentContainerClassName="gap-6 px-5 pt-1 pb-6">
      <View className="gap-3">
        <View className="flex-row gap-3">
          <TotalCard wearCount={insights.monthWearCount} period="this month" />
          <TotalCard wearCount={insights.yearWearCount} period="this year" />
        </View>
        <MonthChartCard totals={insights.monthTotals} today={today} />
        <RotationCard rotation={insights.rotation} />
      </View>
      <StaleFragrancesSection usages={insights.stale} today={today} />
      <RankingPreview rankingName="costPerWear" entries={insights.costs} Row={CostRow} />
      <RankingPreview rankingName="mostWorn" entries={insights.mostWorn} Row={WearCountRow} />
      <RankingPreview rankingName="leastWorn" entries={insights.leastWorn} Row={WearCountRow} />
      <CombinationsSection title="Saved combinations" usages={insights.combinations} />
    </ScrollView>
  );
};
