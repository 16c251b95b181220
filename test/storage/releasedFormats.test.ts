// The fixtures were written by the release that introduced each version. They are never regenerated.
import { createSqlJsRepository } from "@dev/standIns/sqlJsRepository";
import { encodeText, openTestStore } from "@test/support/fakeServices";
import { readFixture } from "@test/support/fixtures";
import { openSqlJsClient } from "@test/support/sqlite";

import expectedDiary from "../fixtures/version1/expectedDiary.json";

describe("format version 1", () => {
  it("opens the database with every field", async () => {
    const client = await openSqlJsClient(readFixture("version1/linger.db"));

    expect((await createSqlJsRepository(client)).loadDiary()).toMatchObject(expectedDiary);
  });

  it("imports the backup with every field and photo", async () => {
    const { services, actions } = openTestStore();
    services.queueDocument(readFixture("version1/backup.zip"));

    await actions.restoreBackup((await actions.pickBackup()).backup);

    expect(services.loadDiaryWithPhotos()).toMatchObject({
      ...expectedDiary,
      fragrances: expectedDiary.fragrances.map(({ photoUri, ...fragrance }) => ({
        ...fragrance,
        photoBytes: photoUri && encodeText("JPEG bytes"),
      })),
    });
  });
});
