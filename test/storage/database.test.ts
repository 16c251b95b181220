import { readdirSync, readFileSync } from "node:fs";

import migrationBundle from "@/db/migrations/bundle.json";
import { SCHEMA_VERSION, UnsupportedSchemaVersionError } from "@/domain/model/schemaVersion";
import { createSqlJsRepository } from "@dev/standIns/sqlJsRepository";
import { buildDiary, buildWear, cedar, fig, iris } from "@test/support/builders";
import { openTestStore } from "@test/support/fakeServices";
import { openSqlJsClient } from "@test/support/sqlite";

const MIGRATIONS_DIRECTORY = "src/db/migrations";

const openDatabase = async (diary?) => {
  const client = await openSqlJsClient();
  return { client, ...openTestStore(diary, await createSqlJsRepository(client)) };
};

describe("the migration bundle", () => {
  it("holds the current text of every SQL file", () => {
    const sqlTexts = readdirSync(MIGRATIONS_DIRECTORY)
      .filter((fileName) => fileName.endsWith(".sql"))
      .map((fileName) => readFileSync(`${MIGRATIONS_DIRECTORY}/${fileName}`, "utf8"));

    expect(Object.values(migrationBundle.migrations)).toEqual(sqlTexts);
  });
});

describe("the SQLite database", () => {
  it("is migrated to SCHEMA_VERSION", async () => {
    const { client } = await openDatabase();

    expect(client.exec("SELECT schemaVersion FROM settings")).toMatchObject([
      { values: [[SCHEMA_VERSION]] },
    ]);
  });

  it("is rejected, and keeps its rows, when its schemaVersion is newer", async () => {
    const { client } = await openDatabase(buildDiary());
    client.run("UPDATE settings SET schemaVersion = schemaVersion + 1");

    await expect(createSqlJsRepository(client)).rejects.toThrow(UnsupportedSchemaVersionError);
    expect(client.exec("SELECT count(*) FROM fragrances")).toMatchObject([{ values: [[3]] }]);
  });

  it("renumbers positions when a fragrance is deleted", async () => {
    const { client, actions } = await openDatabase(
      buildDiary({ wears: [buildWear({ fragrances: [cedar, fig, iris] })] }),
    );

    actions.deleteFragrance("cedar");

    expect(client.exec("SELECT position FROM wearItems ORDER BY position")).toMatchObject([
      { values: [[1], [2]] },
    ]);
  });

  it("holds no deleted text after all data is deleted", async () => {
    const { client, actions } = await openDatabase(
      buildDiary({ wears: [buildWear({ note: "private note" })] }),
    );

    await actions.deleteAllData();

    expect(Buffer.from(client.export()).includes("private note")).toBe(false);
  });
});
