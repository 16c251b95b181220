import { areDistinct } from "@/lib/collections";

import { getFragranceSetKey } from "./combination";
import { type DiaryRecords, groupItemRecordsByWearId } from "./diaryRecords";
import { areSlotsValid, MAX_SLOT_COUNT } from "./wear";

const TABLE_NAMES = ["fragrances", "wears", "wearItems", "combinations"] as const;

const listIds = (records: readonly { id: string }[]): string[] =>
  records.map((record) => record.id);

const checkUniqueness = (fieldName: string, values: readonly string[]): string[] =>
  areDistinct(values) ? [] : [`${fieldName} has duplicate values`];

const checkReferences = (
  fieldName: string,
  references: readonly (string | null)[],
  targets: readonly { id: string }[],
): string[] => {
  const targetIds = new Set(listIds(targets));
  return references
    .filter((id) => id !== null && !targetIds.has(id))
    .map((id) => `${fieldName} refers to unknown id ${id}`);
};

const checkWearItems = ({ wears, wearItems }: DiaryRecords): string[] => {
  const itemsByWearId = groupItemRecordsByWearId(wearItems);
  return listIds(wears)
    .filter((wearId) => {
      const items = itemsByWearId.get(wearId) ?? [];
      return !areSlotsValid(items) || !areDistinct(items.map((item) => item.position));
    })
    .map(
      (wearId) =>
        `Wear ${wearId} needs 1 to ${MAX_SLOT_COUNT} items with distinct fragranceId and position`,
    );
};

/** Returns a message for each broken rule that spans records, which no field schema can check. */
export const listIntegrityViolations = (records: DiaryRecords): string[] => {
  const { fragrances, wears, wearItems, combinations } = records;
  const fragranceSets = combinations.map((combination) => combination.fragranceIds);
  const itemWearIds = wearItems.map((item) => item.wearId);
  const itemFragranceIds = wearItems.map((item) => item.fragranceId);
  const comboIds = wears.map((wear) => wear.comboId);
  return [
    ...TABLE_NAMES.flatMap((name) => checkUniqueness(`${name}.id`, listIds(records[name]))),
    ...checkUniqueness("combinations.fragranceIds", fragranceSets.map(getFragranceSetKey)),
    ...checkReferences("combinations.fragranceIds", fragranceSets.flat(), fragrances),
    ...checkReferences("wearItems.wearId", itemWearIds, wears),
    ...checkReferences("wearItems.fragranceId", itemFragranceIds, fragrances),
    ...checkReferences("wears.comboId", comboIds, combinations),
    ...checkWearItems(records),
  ];
};
