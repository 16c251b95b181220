import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { Section, type SectionAction } from "@/components/ui/section";
import { formatNumber } from "@/lib/numberFormat";
import type { RankingName } from "@/navigation/routes";
import { useSettings } from "@/store/hooks";

import { getEmptyRankingMessage, RANKING_TITLES } from "./rankingLabels";

interface RankingSectionProps extends PropsWithChildren {
  rankingName: RankingName;
  totalCount: number;
  /** The number of entries that `children` shows at most. */
  visibleCount: number;
}

/** The start of a ranking, with "See all" when it is shortened and a notice when it is empty. */
export const RankingSection = ({
  rankingName,
  totalCount,
  visibleCount,
  children,
}: RankingSectionProps): ReactNode => {
  const navigation = useNavigation();
  const { staleDays } = useSettings();
  const title = RANKING_TITLES[rankingName];
  const seeAllAction: SectionAction = {
    label: `See all ${formatNumber(totalCount)}`,
    accessibilityLabel: `See all: ${title}`,
    onPress: () => navigation.navigate("Ranking", { rankingName }),
  };
  return (
    <Section title={title} action={totalCount > visibleCount ? seeAllAction : undefined}>
      {totalCount === 0 ? (
        <Notice icon="sparkles-outline" message={getEmptyRankingMessage(rankingName, staleDays)} />
      ) : (
        children
      )}
    </Section>
  );
};
