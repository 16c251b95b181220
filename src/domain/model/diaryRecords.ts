import { appendToGroup } from "@/lib/collections";

import { type Diary, sortDiary } from "./diary";
import type { Wear, WearItem, WearItemRecord, WearRecord } from "./wear";

/** A diary in its stored form, in which wear items are separate records. */
export interface DiaryRecords extends Omit<Diary, "wears"> {
  wears: readonly WearRecord[];
  wearItems: readonly WearItemRecord[];
}

export const toWearItemRecords = (wear: Wear): WearItemRecord[] =>
  wear.items.map(({ id, fragranceId, sprays }, index) => ({
    id,
    wearId: wear.id,
    fragranceId,
    position: index + 1,
    sprays,
  }));

const toWearItems = (records: WearItemRecord[]): WearItem[] =>
  records
    .sort((left, right) => left.position - right.position)
    .map(({ id, fragranceId, sprays }) => ({ id, fragranceId, sprays }));

export const toDiaryRecords = (diary: Diary): DiaryRecords => ({
  fragrances: diary.fragrances,
  wears: diary.wears.map(({ items: _items, ...record }) => record),
  wearItems: diary.wears.flatMap(toWearItemRecords),
  combinations: diary.combinations,
  settings: diary.settings,
});

export const groupItemRecordsByWearId = (
  itemRecords: readonly WearItemRecord[],
): Map<string, WearItemRecord[]> => {
  const groups = new Map<string, WearItemRecord[]>();
  for (const itemRecord of itemRecords) {
    appendToGroup(groups, itemRecord.wearId, itemRecord);
  }
  return groups;
};

export const toDiary = (records: DiaryRecords): Diary => {
  const itemRecordsByWearId = groupItemRecordsByWearId(records.wearItems);
  const wears = records.wears.map((record) => ({
    ...record,
    items: toWearItems(itemRecordsByWearId.get(record.id) ?? []),
  }));
  return sortDiary({ ...records, wears });
};
