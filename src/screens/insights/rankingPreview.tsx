import { type ComponentType, Fragment, type ReactNode } from "react";

import { RankingSection } from "@/components/ranking/rankingSection";
import { Divider } from "@/components/ui/divider";
import type { Fragrance } from "@/domain/model/fragrance";
import type { RankingName } from "@/navigation/routes";

export const PREVIEW_ROW_COUNT = 5;

interface RankingPreviewProps<Entry> {
  rankingName: RankingName;
  entries: readonly Entry[];
  Row: ComponentType<Entry>;
}

export const RankingPreview = <Entry extends { fragrance: Fragrance }>({
  rankingName,
  entries,
  Row,
}: RankingPreviewProps<Entry>): ReactNode => (
  <RankingSection
    rankingName={rankingName}
    totalCount={entries.length}
    visibleCount={PREVIEW_ROW_COUNT}
  >
    {entries.slice(0, PREVIEW_ROW_COUNT).map((entry, index) => (
      <Fragment key={entry.fragrance.id}>
        {index > 0 && <Divider />}
        <Row {...entry} />
      </Fragment>
    ))}
  </RankingSection>
);
