import { zipSync } from "fflate";

import { buildFragrance } from "@test/support/builders";
import { listImportedDetails, pickCsvFile, planCsvImport } from "@test/support/csv";
import { encodeText, openTestStore } from "@test/support/fakeServices";
import { readFixture } from "@test/support/fixtures";

const readSample = (name) => readFixture(`csv/collection-${name}.csv`);

const importSample = async (name) => {
  const store = openTestStore();
  store.actions.importFragrances((await planCsvImport(readSample(name))).addedFragrances);
  return store;
};

describe("a website's export", () => {
  it("imports two Owned fragrances", async () => {
    expect(await listImportedDetails(readSample("site-export"))).toMatchObject([
      { name: "Cedar Dusk", status: "owned", concentration: "edt", sizeMl: 100, price: 120 },
      {
        name: "Paper (Intense)",
        status: "owned",
        sizeMl: null,
        price: null,
        notesText: "Gift, from Sam",
      },
    ]);
  });
});

describe("a typed sheet", () => {
  it("imports three fragrances", async () => {
    expect(await listImportedDetails(readSample("typed"))).toMatchObject([
      {
        name: "Thé Fumé",
        concentration: "edp",
        sizeMl: 100,
        price: 89.5,
        status: "owned",
        purchaseDate: "2025-12-24",
      },
      {
        name: "1932",
        concentration: "edt",
        sizeMl: 50,
        price: 1250,
        status: "owned",
        purchaseDate: "2026-02-03",
      },
      { name: "Cuir d’Hiver", concentration: "other", sizeMl: 1.5, price: null, status: "to_test" },
    ]);
  });

  it("skips the footnote for having no name", async () => {
    expect((await planCsvImport(readSample("typed"))).skippedRows).toEqual([
      { rowNumber: 9, title: "* prices include shipping", messages: ["Has no name"] },
    ]);
  });
});

describe("a database dump", () => {
  it("imports three fragrances", async () => {
    expect(await listImportedDetails(readSample("database-dump"))).toMatchObject([
      { name: "the fume", form: "decant", notesText: "Smoky.\nBetter by noon." },
      { name: "Salt Archive", house: "Unknown", notesText: "=1+1" },
      { name: "Yuzu Rain", form: "sample", sizeMl: null, notesText: "- too sweet" },
    ]);
  });

  it("lists the house and the size as adjusted", async () => {
    expect((await planCsvImport(readSample("database-dump"))).adjustedRows).toMatchObject([
      { rowNumber: 3, messages: ["House is missing, so it becomes “Unknown”"] },
      { rowNumber: 4, messages: ["Size (ml) “5000” is outside 0.5 to 1,000, so it's left empty"] },
    ]);
  });

  it("adds a decant when the bottle exists", async () => {
    const bottle = buildFragrance({ name: "Thé Fumé", house: "Atelier Sève", form: "full_bottle" });

    expect(
      (await planCsvImport(readSample("database-dump"), [bottle])).addedFragrances,
    ).toHaveLength(3);
  });

  it("keeps notes that resemble formulas through export and import", async () => {
    const { services, actions } = await importSample("database-dump");

    await actions.shareExport("collection");

    const notes = (await listImportedDetails(await services.readSharedFile())).map(
      (details) => details.notesText,
    );
    expect(notes).toEqual(["=1+1", "Smoky.\nBetter by noon.", "- too sweet"]);
  });
});

describe.each(["site-export", "typed", "database-dump", "ambiguous-dates"])(
  "the %s file",
  (name) => {
    const text = `${new TextDecoder().decode(readSample(name))}Thé\n`;

    it("adds nothing when imported twice", async () => {
      const { getDiary } = await importSample(name);

      expect(
        (await planCsvImport(readSample(name), getDiary().fragrances)).addedFragrances,
      ).toEqual([]);
    });

    it.each([
      ["a single-byte encoding", Buffer.from(text, "latin1")],
      ["UTF-16", Buffer.from(`\uFEFF${text}`, "utf16le")],
      ["a workbook", zipSync({ "xl/sharedStrings.xml": encodeText(text) })],
    ])("is rejected when saved as %s", async (_format, bytes) => {
      expect(await pickCsvFile(Uint8Array.from(bytes))).toMatchObject({
        reason: expect.stringContaining("“CSV UTF-8”"),
      });
    });
  },
);
