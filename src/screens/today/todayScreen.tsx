import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";
import Animated, { FadeInDown, LayoutAnimationConfig } from "react-native-reanimated";

import { StaleFragrancesSection } from "@/components/ranking/staleFragrancesSection";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/ui/floatingButton";
import { listWearsOnDate } from "@/domain/queries/history";
import { listStaleFragrances } from "@/domain/queries/rankings";
import { useDiary } from "@/store/hooks";
import { useToday } from "@/store/useToday";

import { NothingLoggedCard } from "./nothingLoggedCard";
import { WearAgainSection } from "./wearAgainSection";
import { WearCard } from "./wearCard";
import { WeekStrip } from "./weekStrip";

export const TodayScreen = (): ReactNode => {
  const navigation = useNavigation();
  const diary = useDiary();
  const today = useToday();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const wears = listWearsOnDate(diary.wears, today);
  const staleUsages = listStaleFragrances(diary, today);
  const openEditor = (): void => navigation.navigate("WearEditor");

  return (
    <View className="flex-1">
      <ScrollView ref={scrollViewRef}>
        <View className="gap-6 px-5 pt-1" style={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}>
          <View className="gap-4">
            <WeekStrip today={today} />
            {wears.length === 0 && (
              <NothingLoggedCard isFirstUse={diary.wears.length === 0} onLogPress={openEditor} />
            )}
            <LayoutAnimationConfig skipEntering>
              {wears.map((wear) => (
                <Animated.View key={wear.id} entering={FadeInDown.duration(250)}>
                  <WearCard wear={wear} />
                </Animated.View>
              ))}
            </LayoutAnimationConfig>
          </View>
          {diary.wears.length > 0 && <WearAgainSection today={today} />}
          {staleUsages.length > 0 && <StaleFragrancesSection usages={staleUsages} today={today} />}
        </View>
      </ScrollView>
      {wears.length > 0 && (
        <FloatingButton label="Log a wear" shortLabel="Log" onPress={openEditor} />
      )}
    </View>
  );
};
