import fc from "fast-check";

import { buildDefaultWearDetails } from "@/domain/input/wearInput";
import { listPhotoUris } from "@/domain/model/diary";
import { toDiaryRecords } from "@/domain/model/diaryRecords";
import { listIntegrityViolations } from "@/domain/model/integrity";
import { findCombinationByFragranceIds } from "@/domain/queries/indexedDiary";
import { generateDiary } from "@dev/sampleData/generatedDiary";
import {
  dateArbitrary,
  fragranceDetailsArbitrary,
  PROPERTY_OPTIONS,
} from "@test/support/arbitraries";
import { TODAY } from "@test/support/builders";
import { openTestStore } from "@test/support/fakeServices";
import { openSqliteRepository } from "@test/support/sqlite";

const pickRecord = (records, index) => records[index % records.length];

const pickStagedPhoto = async (actions) => ({
  kind: "staged",
  fileUri: (await actions.pickPhoto("camera")).uri,
});

/** Each command runs one store action, unless the diary lacks a record that it needs. */
const COMMANDS = {
  createFragrance: ({ actions, details }) =>
    actions.saveFragrance(actions.generateFragranceId(), details, { kind: "none" }),
  updateFragrance: async ({ actions, details, fragrance }) =>
    fragrance && actions.saveFragrance(fragrance.id, details, await pickStagedPhoto(actions)),
  toggleFavorite: ({ actions, fragrance }) => fragrance && actions.toggleFavorite(fragrance.id),
  markAsOwned: ({ actions, fragrance }) => fragrance && actions.markAsOwned(fragrance.id),
  archiveFragrance: ({ actions, fragrance }) => fragrance && actions.archiveFragrance(fragrance.id),
  restoreFragrance: ({ actions, fragrance }) => fragrance && actions.restoreFragrance(fragrance.id),
  deleteFragrance: ({ actions, fragrance }) => fragrance && actions.deleteFragrance(fragrance.id),
  importFragrances: ({ actions, details }) =>
    actions.importFragrances([{ rowNumber: 2, details, isArchived: false }]),
  createWear: ({ actions, date, slots }) =>
    slots.length > 0 && actions.createWear({ ...buildDefaultWearDetails(date), slots }),
  updateWear: ({ actions, wear, date, slots, details }) =>
    wear && actions.updateWear(wear.id, { date, slots, note: details.notesText }),
  deleteWear: ({ actions, wear }) => wear && actions.deleteWear(wear.id),
  createCombination: ({ actions, diary, fragranceIds }) =>
    fragranceIds.length > 1 &&
    !findCombinationByFragranceIds(diary, fragranceIds) &&
    actions.createCombination("Blend", fragranceIds),
  renameCombination: ({ actions, combination, date }) =>
    combination && actions.renameCombination(combination.id, date),
  deleteCombination: ({ actions, combination }) =>
    combination && actions.deleteCombination(combination.id),
  updateSettings: ({ actions, slots }) => actions.updateSettings({ staleDays: 7 + slots.length }),
  deleteAllData: ({ actions }) => actions.deleteAllData(),
  restoreBackup: async ({ actions, services }) => {
    await actions.shareExport("backup");
    services.queueDocument(await services.readSharedFile());
    await actions.restoreBackup((await actions.pickBackup()).backup);
  },
};

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  indexes: fc.array(fc.nat(50), { minLength: 1, maxLength: 3 }),
  details: fragranceDetailsArbitrary,
  date: dateArbitrary,
});

const runStep = (store, step) => {
  const diary = store.getDiary();
  const [index] = step.indexes;
  const fragranceIds = [
    ...new Set(
      step.indexes.flatMap((slotIndex) => pickRecord(diary.fragrances, slotIndex)?.id ?? []),
    ),
  ];
  return COMMANDS[step.commandName]({
    ...store,
    ...step,
    diary,
    fragranceIds,
    slots: fragranceIds.map((fragranceId) => ({ fragranceId, sprays: 2 })),
    fragrance: pickRecord(diary.fragrances, index),
    wear: pickRecord(diary.wears, index),
    combination: pickRecord(diary.combinations, index),
  });
};

/** Runs random action sequences on SQLite, and calls `assertInvariant` after every action. */
const checkAfterEveryAction = (assertInvariant) =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.array(stepArbitrary, { minLength: 8, maxLength: 24 }),
      async (seed, steps) => {
        const diary = generateDiary(
          { fragranceCount: 4, wearCount: 12, combinationCount: 3 },
          TODAY,
          seed,
        );
        const store = openTestStore(diary, await openSqliteRepository());
        for (const step of steps) {
          await runStep(store, step);
          assertInvariant(store);
        }
      },
    ),
    PROPERTY_OPTIONS,
  );

describe("after any sequence of store actions", () => {
  it("the reloaded diary equals the store", () =>
    checkAfterEveryAction(({ services, getDiary }) => {
      const { fragrances, wears, combinations, settings } = getDiary();
      expect(services.repository.loadDiary()).toEqual({
        fragrances,
        wears,
        combinations,
        settings,
      });
    }));

  it("no reference dangles", () =>
    checkAfterEveryAction(({ getDiary }) => {
      expect(listIntegrityViolations(toDiaryRecords(getDiary()))).toEqual([]);
    }));

  it("photos/ holds exactly the referenced files", () =>
    checkAfterEveryAction(({ services: { files }, getDiary }) => {
      const storedUris = files
        .listEntryNames(files.getDocumentUri("photos"))
        .map((name) => `photos/${name}`);
      expect(new Set(storedUris)).toEqual(new Set(listPhotoUris(getDiary())));
    }));
});
