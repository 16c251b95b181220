import fc from "fast-check";

import { fragranceDetailsSchema, isArchived } from "@/domain/model/fragrance";
import { generateDiary } from "@dev/sampleData/generatedDiary";
import { fragranceDetailsArbitrary, PROPERTY_OPTIONS } from "@test/support/arbitraries";
import {
  buildArchivedFragrance,
  buildDiary,
  buildFragrance,
  generateId,
  TODAY,
} from "@test/support/builders";
import { planCsvImport } from "@test/support/csv";
import { createFakeServices, exportBackupBytes, openTestStore } from "@test/support/fakeServices";
import { openSqliteRepository } from "@test/support/sqlite";

const fragrancesArbitrary = fc.array(
  fc.oneof(
    fragranceDetailsArbitrary.map(buildArchivedFragrance),
    fragranceDetailsArbitrary.map((details) =>
      buildFragrance({ ...details, photoUri: `photos/${generateId()}.jpg` }),
    ),
  ),
  { minLength: 1 },
);

describe("round trips", () => {
  it("a backup restores every record and photo", () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), fragrancesArbitrary, async (seed, fragrances) => {
        const baseDiary = generateDiary(
          { fragranceCount: 6, wearCount: 20, combinationCount: 3 },
          TODAY,
          seed,
        );
        const diary = buildDiary({
          ...baseDiary,
          fragrances: [...baseDiary.fragrances, ...fragrances],
        });
        const { services, actions } = openTestStore(buildDiary(), await openSqliteRepository());

        services.queueDocument(await exportBackupBytes(diary));
        await actions.restoreBackup((await actions.pickBackup()).backup);

        expect(services.loadDiaryWithPhotos()).toEqual(
          createFakeServices(diary).loadDiaryWithPhotos(),
        );
      }),
      PROPERTY_OPTIONS,
    ));

  it("a collection CSV restores every field that the user entered", () =>
    fc.assert(
      fc.asyncProperty(fragrancesArbitrary, async (fragrances) => {
        const { services, actions, getDiary } = openTestStore(buildDiary({ fragrances }));
        await actions.shareExport("collection");

        const plan = await planCsvImport(await services.readSharedFile());

        expect(plan.addedFragrances).toMatchObject(
          getDiary().fragrances.map((fragrance) => ({
            details: fragranceDetailsSchema.parse(fragrance),
            isArchived: isArchived(fragrance),
          })),
        );
      }),
      { ...PROPERTY_OPTIONS, numRuns: 300 },
    ));
});
