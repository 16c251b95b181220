import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { SheetList } from "@/components/ui/sheetList";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { FORM_LABELS, getConcentrationLabel } from "@/domain/model/fragrance";
import { formatNumber } from "@/lib/numberFormat";
import { joinDetails } from "@/lib/text";
import type { ImportPlan, RowNotice } from "@/store/useCsvReview";

import { RowNoticeItem } from "./rowNoticeItem";

const PREVIEW_NOTICE_COUNT = 3;

interface NoticeGroup {
  title: string;
  notices: readonly RowNotice[];
}

interface NoticeGroupProps {
  group: NoticeGroup;
  onOpen: (group: NoticeGroup) => void;
}

const CountTile = ({ group, onOpen }: NoticeGroupProps): ReactNode => {
  const rowCount = group.notices.length;
  return (
    <Touchable
      aria-label={`${group.title}: ${rowCount}`}
      disabled={rowCount === 0}
      className="border-border bg-card grow basis-2/5 flex-row items-center justify-between rounded-2xl border py-3 pr-2.5 pl-4 opacity-100"
      onPress={() => onOpen(group)}
    >
      <View className="flex-1">
        <Text variant="title" tone={rowCount === 0 ? "muted" : "default"}>
          {formatNumber(rowCount)}
        </Text>
        <Text variant="detail" tone="muted">
          {group.title}
        </Text>
      </View>
      {rowCount > 0 && <Icon name="chevron-forward" size={18} tone="inactive" />}
    </Touchable>
  );
};

const NoticePreview = ({ group, onOpen }: NoticeGroupProps): ReactNode => {
  const { title, notices } = group;
  if (notices.length === 0) {
    return null;
  }
  const seeAllAction = {
    label: `See all ${formatNumber(notices.length)}`,
    onPress: (): void => onOpen(group),
  };
  return (
    <Card className="px-4 pt-4 pb-1.5">
      <Section
        title={title}
        action={notices.length > PREVIEW_NOTICE_COUNT ? seeAllAction : undefined}
      >
        {notices.slice(0, PREVIEW_NOTICE_COUNT).map((notice) => (
          <View key={notice.rowNumber} className="border-border border-t">
            <RowNoticeItem {...notice} />
          </View>
        ))}
      </Section>
    </Card>
  );
};

const listAddedRows = (plan: ImportPlan): RowNotice[] =>
  plan.addedFragrances.map(({ rowNumber, details }) => ({
    rowNumber,
    title: details.name,
    messages: [
      joinDetails([details.house, getConcentrationLabel(details), FORM_LABELS[details.form]]),
    ],
  }));

/** The number of rows with each outcome, each of which opens its rows. */
export const PlanSummary = ({ plan }: { plan: ImportPlan }): ReactNode => {
  const [openGroup, setOpenGroup] = useState<NoticeGroup | null>(null);
  const added = { title: "To add", notices: listAddedRows(plan) };
  const existing = { title: "Already present", notices: plan.existingRows };
  const adjusted = { title: "Adjusted", notices: plan.adjustedRows };
  const similar = { title: "Same name and house", notices: plan.similarRows };
  const skipped = { title: "Skipped", notices: plan.skippedRows };

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {[added, existing, adjusted, skipped].map((group) => (
          <CountTile key={group.title} group={group} onOpen={setOpenGroup} />
        ))}
      </View>
      <NoticePreview group={similar} onOpen={setOpenGroup} />
      <NoticePreview group={adjusted} onOpen={setOpenGroup} />
      <NoticePreview group={skipped} onOpen={setOpenGroup} />
      {openGroup && (
        <Sheet height="tall" title={openGroup.title} onClose={() => setOpenGroup(null)}>
          <SheetList
            data={openGroup.notices}
            keyExtractor={(notice) => String(notice.rowNumber)}
            renderItem={({ item }) => <RowNoticeItem {...item} />}
            ItemSeparatorComponent={Divider}
          />
        </Sheet>
      )}
    </>
  );
};
