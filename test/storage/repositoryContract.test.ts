import { DIARY_SIZES, generateDiary } from "@dev/sampleData/generatedDiary";
import {
  buildCombination,
  buildDiary,
  buildFragrance,
  buildWear,
  cedar,
  fig,
  iris,
  TODAY,
} from "@test/support/builders";
import { createMemoryRepository } from "@test/support/memoryRepository";
import { openSqliteRepository } from "@test/support/sqlite";

describe.each([
  ["in-memory", async () => createMemoryRepository()],
  ["SQLite", openSqliteRepository],
])("%s repository", (_name, openEmptyRepository) => {
  const openRepository = async (diary) => {
    const repository = await openEmptyRepository();
    repository.replaceDiary(diary);
    return repository;
  };

  it("starts empty with the default settings", async () => {
    expect((await openEmptyRepository()).loadDiary()).toEqual({
      fragrances: [],
      wears: [],
      combinations: [],
      settings: { currency: "$", staleDays: 30 },
    });
  });

  it("stores records that refer to each other in one commit", async () => {
    const repository = await openEmptyRepository();
    const combination = buildCombination([fig, cedar]);
    const wear = buildWear({ fragrances: [fig, cedar], comboId: combination.id });

    repository.commitChanges({
      upsertedFragrances: [fig, cedar],
      upsertedCombinations: [combination],
      upsertedWears: [wear],
    });

    expect(repository.loadDiary()).toEqual(
      buildDiary({ fragrances: [cedar, fig], combinations: [combination], wears: [wear] }),
    );
  });

  it.each(["007", "1e3", "null", '{"a": [1]}', "'; DROP TABLE wears; --", "Гоша 🌹\n\\n"])(
    "keeps the text %j unchanged",
    async (text) => {
      const diary = buildDiary({
        fragrances: [{ ...cedar, notesText: text }],
        wears: [buildWear({ note: text })],
      });

      expect((await openRepository(diary)).loadDiary()).toEqual(diary);
    },
  );

  it("keeps the wears of an updated fragrance", async () => {
    const repository = await openRepository(
      buildDiary({ fragrances: [cedar], wears: [buildWear()] }),
    );

    repository.commitChanges({ upsertedFragrances: [{ ...cedar, favorite: true }] });

    expect(repository.loadDiary()).toMatchObject({
      fragrances: [{ favorite: true }],
      wears: [{ items: [{ fragranceId: "cedar" }] }],
    });
  });

  it("replaces the items of an updated wear", async () => {
    const wear = buildWear({ fragrances: [cedar, fig, iris] });
    const repository = await openRepository(buildDiary({ wears: [wear] }));
    const updatedWear = { ...wear, items: wear.items.slice(1).reverse() };

    repository.commitChanges({ upsertedWears: [updatedWear] });

    expect(repository.loadDiary().wears).toEqual([updatedWear]);
  });

  it("deletes records that refer to each other in one commit", async () => {
    const combination = buildCombination([cedar, fig]);
    const wear = buildWear({ fragrances: [cedar, fig], comboId: combination.id });
    const repository = await openRepository(
      buildDiary({ wears: [wear], combinations: [combination] }),
    );

    repository.commitChanges({
      deletedWearIds: [wear.id],
      deletedCombinationIds: [combination.id],
      deletedFragranceIds: ["cedar"],
    });

    expect(repository.loadDiary()).toEqual(buildDiary({ fragrances: [fig, iris] }));
  });

  it("stores settings", async () => {
    const repository = await openEmptyRepository();

    repository.commitChanges({ settings: { currency: "zł", staleDays: 90 } });

    expect(repository.loadDiary().settings).toEqual({ currency: "zł", staleDays: 90 });
  });

  it("changes nothing when the last step of a commit fails", async () => {
    const diary = buildDiary({ wears: [buildWear({ fragrances: [cedar] })] });
    const repository = await openRepository(diary);

    expect(() =>
      repository.commitChanges({
        upsertedFragrances: [buildFragrance()],
        deletedFragranceIds: ["cedar"],
      }),
    ).toThrow(/constraint/);
    expect(repository.loadDiary()).toEqual(diary);
  });

  it("changes nothing when a replacement fails", async () => {
    const diary = buildDiary({ wears: [buildWear()] });
    const repository = await openRepository(diary);

    expect(() => repository.replaceDiary({ ...diary, fragrances: [] })).toThrow(/wearItems/);
    expect(repository.loadDiary()).toEqual(diary);
  });

  it("stores more values than SQLite can bind in one statement", async () => {
    const diary = generateDiary(DIARY_SIZES.typical, TODAY, 1);

    expect((await openRepository(diary)).loadDiary()).toEqual(diary);
  });
});
