import { sql } from "drizzle-orm";

import type { ChangeSet } from "@/domain/changes/changeSet";
import type { DiaryRepository } from "@/domain/diaryRepository";
import type { Diary } from "@/domain/model/diary";
import { toDiary, toWearItemRecords } from "@/domain/model/diaryRecords";
import { runCleanup } from "@/lib/cleanup";

import { deleteRows, selectRows, upsertRows } from "./bulkStatements";
import { type Database, selectSettingsRow } from "./database";
import { combinations, fragrances, settings, wearItems, wears } from "./schema";

const selectDiary = (database: Database): Diary => {
  const { currency, staleDays } = selectSettingsRow(database);
  return toDiary({
    fragrances: database.select().from(fragrances).all(),
    combinations: database.select().from(combinations).all(),
    wears: selectRows(database, wears),
    wearItems: selectRows(database, wearItems),
    settings: { currency, staleDays },
  });
};

const writeChangeSet = (transaction: Database, changeSet: ChangeSet): void => {
  const { upsertedWears = [] } = changeSet;
  const upsertedWearIds = upsertedWears.map((wear) => wear.id);

  upsertRows(transaction, fragrances, changeSet.upsertedFragrances);
  upsertRows(transaction, combinations, changeSet.upsertedCombinations);
  upsertRows(transaction, wears, upsertedWears);
  deleteRows(transaction, wearItems.wearId, upsertedWearIds);
  upsertRows(transaction, wearItems, upsertedWears.flatMap(toWearItemRecords));

  deleteRows(transaction, wearItems.wearId, changeSet.deletedWearIds);
  deleteRows(transaction, wears.id, changeSet.deletedWearIds);
  deleteRows(transaction, combinations.id, changeSet.deletedCombinationIds);
  deleteRows(transaction, fragrances.id, changeSet.deletedFragranceIds);

  if (changeSet.settings !== undefined) {
    transaction.update(settings).set(changeSet.settings).run();
  }
};

const overwriteDiary = (transaction: Database, diary: Diary): void => {
  for (const table of [wearItems, wears, combinations, fragrances]) {
    transaction.delete(table).run();
  }
  writeChangeSet(transaction, {
    upsertedFragrances: diary.fragrances,
    upsertedCombinations: diary.combinations,
    upsertedWears: diary.wears,
    settings: diary.settings,
  });
};

/**
 * `database` must be migrated. Transaction callbacks must stay synchronous: Drizzle commits an
 * async callback at its first `await`.
 */
export const createSqliteRepository = (database: Database): DiaryRepository => ({
  loadDiary: () => selectDiary(database),

  commitChanges: (changeSet) => {
    database.transaction((transaction) => writeChangeSet(transaction, changeSet));
  },

  replaceDiary: (diary) => {
    database.transaction((transaction) => overwriteDiary(transaction, diary));
    // Deleted rows stay readable in the file's free pages until it is rebuilt.
    runCleanup(() => database.run(sql`VACUUM`));
  },
});
