import type { ReactElement, ReactNode } from "react";

import { getEmptyRankingMessage, getRankingDescription } from "@/components/ranking/rankingLabels";
import { CostRow, LastWornRow, WearCountRow } from "@/components/ranking/rankingRows";
import { Divider } from "@/components/ui/divider";
import { List } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { Fragrance } from "@/domain/model/fragrance";
import { listFragranceCosts } from "@/domain/queries/costPerWear";
import {
  listLeastWornFragrances,
  listMostWornFragrances,
  listRotation,
  listStaleFragrances,
} from "@/domain/queries/rankings";
import type { StackScreenProps } from "@/navigation/routes";
import { useDiary } from "@/store/hooks";
import { useToday } from "@/store/useToday";

/** The whole of a ranking that Today or Insights shortens. */
export const RankingScreen = ({ route }: StackScreenProps<"Ranking">): ReactNode => {
  const { rankingName } = route.params;
  const diary = useDiary();
  const today = useToday();
  const { staleDays } = diary.settings;

  const renderList = <Entry extends { fragrance: Fragrance }>(
    entries: readonly Entry[],
    renderRow: (entry: Entry) => ReactElement,
  ): ReactNode => (
    <List
      data={entries}
      keyExtractor={(entry) => entry.fragrance.id}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Text variant="detail" tone="muted" className="py-2">
          {getRankingDescription(rankingName, staleDays)}
        </Text>
      }
      ListEmptyComponent={
        <Notice icon="sparkles-outline" message={getEmptyRankingMessage(rankingName, staleDays)} />
      }
    />
  );

  switch (rankingName) {
    case "rotation":
      return renderList(listRotation(diary, today), (entry) => <WearCountRow {...entry} />);
    case "stale":
      return renderList(listStaleFragrances(diary, today), (entry) => (
        <LastWornRow {...entry} today={today} />
      ));
    case "costPerWear":
      return renderList(listFragranceCosts(diary), (entry) => <CostRow {...entry} />);
    case "mostWorn":
      return renderList(listMostWornFragrances(diary), (entry) => <WearCountRow {...entry} />);
    case "leastWorn":
      return renderList(listLeastWornFragrances(diary), (entry) => <WearCountRow {...entry} />);
  }
};
