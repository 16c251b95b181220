import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CombinationsSection } from "@/components/combination/combinationsSection";
import { DeletedRecordExit } from "@/components/deletedRecordExit";
import { BottomBar } from "@/components/ui/bottomBar";
import { Button } from "@/components/ui/button";
import { List, SCREEN_PADDING } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { AverageRatings } from "@/components/wear/averageRatings";
import { WearRow } from "@/components/wear/wearRow";
import type { Fragrance } from "@/domain/model/fragrance";
import { DEFAULT_SPRAYS } from "@/domain/model/wear";
import { listFragranceCombinations } from "@/domain/queries/combinations";
import { listFragranceWears } from "@/domain/queries/indexedDiary";
import { formatShortDate } from "@/lib/dateFormat";
import type { StackScreenProps } from "@/navigation/routes";
import { useDiary } from "@/store/hooks";
import { useToday } from "@/store/useToday";

import { FragranceHero } from "./fragranceHero";
import { NotesSection } from "./notesSection";
import { StatusNotice } from "./statusNotice";
import { UsageCard } from "./usageCard";
import { useDetailHeader } from "./useDetailHeader";
import { WorksBestSection } from "./worksBestSection";

const FragranceDetail = ({ fragrance }: { fragrance: Fragrance }): ReactNode => {
  const navigation = useNavigation();
  const diary = useDiary();
  const today = useToday();
  const handleScroll = useDetailHeader(fragrance);
  const wears = listFragranceWears(diary, fragrance.id);
  const combinationUsages = listFragranceCombinations(diary, fragrance.id);
  const slots = [{ fragranceId: fragrance.id, sprays: DEFAULT_SPRAYS }];

  const summary = (
    <View className="gap-6">
      <View className="gap-4">
        <FragranceHero fragrance={fragrance} />
        <StatusNotice fragrance={fragrance} wears={wears} />
        <UsageCard fragrance={fragrance} wears={wears} today={today} />
      </View>
      {wears.length > 0 && <AverageRatings wears={wears} color={fragrance.color} />}
      <WorksBestSection wears={wears} />
      <NotesSection fragrance={fragrance} today={today} />
      {combinationUsages.length > 0 && (
        <CombinationsSection title="Combinations" usages={combinationUsages} />
      )}
      <Section title="Wears" />
    </View>
  );

  return (
    <>
      <List
        data={wears}
        keyExtractor={(wear) => wear.id}
        renderItem={({ item }) => (
          <WearRow wear={item} dateLabel={formatShortDate(item.date, today)} />
        )}
        ListHeaderComponent={summary}
        ListEmptyComponent={
          <Notice
            icon="calendar-outline"
            message="Log a wear, and its ratings and history will build up here."
          />
        }
        bottomPadding={SCREEN_PADDING}
        onScroll={handleScroll}
      />
      <BottomBar>
        <Button
          label="Log wear with this"
          onPress={() => navigation.navigate("WearEditor", { prefill: { slots } })}
        />
      </BottomBar>
    </>
  );
};

export const FragranceDetailScreen = ({
  route,
}: StackScreenProps<"FragranceDetail">): ReactNode => {
  const fragrance = useDiary().fragranceById.get(route.params.fragranceId);
  return fragrance ? <FragranceDetail fragrance={fragrance} /> : <DeletedRecordExit />;
};
