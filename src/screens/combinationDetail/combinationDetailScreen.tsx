import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { DeletedRecordExit } from "@/components/deletedRecordExit";
import { BottomBar } from "@/components/ui/bottomBar";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/divider";
import { List, SCREEN_PADDING } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { buildCombinationSlots, getCombinationUsage } from "@/domain/queries/combinations";
import { findById } from "@/domain/queries/indexedDiary";
import type { StackScreenProps } from "@/navigation/routes";
import { useDiary } from "@/store/hooks";
import { useToday } from "@/store/useToday";

import { CombinationSummary } from "./combinationSummary";
import { WearNoteRow } from "./wearNoteRow";

export const CombinationDetailScreen = ({
  route,
}: StackScreenProps<"CombinationDetail">): ReactNode => {
  const navigation = useNavigation();
  const diary = useDiary();
  const today = useToday();
  const combination = findById(diary.combinations, route.params.combinationId);
  if (combination === undefined) {
    return <DeletedRecordExit />;
  }

  const usage = getCombinationUsage(diary, combination);
  return (
    <>
      <List
        data={usage.wears}
        keyExtractor={(wear) => wear.id}
        renderItem={({ item }) => <WearNoteRow wear={item} today={today} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<CombinationSummary usage={usage} today={today} />}
        ListEmptyComponent={
          <Notice
            icon="calendar-outline"
            message="Each time you wear these together, the wear and its note appear here."
          />
        }
        bottomPadding={SCREEN_PADDING}
      />
      <BottomBar>
        <Button
          label="Log wear with this"
          onPress={() =>
            navigation.navigate("WearEditor", { prefill: { slots: buildCombinationSlots(usage) } })
          }
        />
      </BottomBar>
    </>
  );
};
