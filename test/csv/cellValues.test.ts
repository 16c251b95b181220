import { buildFragrance } from "@test/support/builders";
import { listImportedDetails, planCsvImport } from "@test/support/csv";

const planCell = (header, cell) => planCsvImport(`Name;House;${header}\nCedar;Nord;${cell}`);

describe("a cell", () => {
  it.each([
    ["Size (oz)", "3.4", { sizeMl: 100 }],
    ["Price", "N/A", { price: null }],
    ["Size;Price", "3.4 oz;1.250,- €", { price: 1250 }],
    ["Size;Price", "7,5;$1,250", { price: 1250 }],
    ["Price (per ml);Cost", "1.20;120", { price: 120 }],
    ["Price", "Free", { price: 0 }],
    ["Type", "Woody", { form: "full_bottle" }],
    ["Owned", "FALSE", { status: "to_test" }],
    ["Price", "89.49999999999", { price: 89.5 }],
    ["Favourite", "x", { favorite: true }],
    ["Notes", "N/A", { notesText: "N/A" }],
    ["Notes", "'tis lovely", { notesText: "'tis lovely" }],
  ])("under %j with %j is read without an adjustment", async (header, cell, expected) => {
    expect(await planCell(header, cell)).toMatchObject({
      addedFragrances: [{ details: expected }],
      adjustedRows: [],
    });
  });

  it.each([
    ["Price", "a gift", "Price “a gift” isn't a number, so it's left empty"],
    ["Price", "1.250", "Price “1.250” could be thousands or decimals, so it's left empty"],
    ["Price", "33.3333", "Price “33.3333” is rounded to 33.33"],
    ["Bought", "2019", "Purchase date “2019” isn't a full date, so it's left empty"],
    ["Bought", "2027-01-10", "Purchase date “2027-01-10” is in the future, so it's left empty"],
    ["Status", "lent", "Status “lent” becomes Owned"],
  ])("under %j with %j is listed as adjusted", async (header, cell, expectedMessage) => {
    expect((await planCell(header, cell)).adjustedRows).toMatchObject([
      { messages: [expectedMessage] },
    ]);
  });

  it.each(["Had", "Sold", "Finished"])(
    "with the status %j archives the fragrance",
    async (cell) => {
      expect((await planCell("Status", cell)).addedFragrances).toMatchObject([
        { isArchived: true },
      ]);
    },
  );

  it("with notes over 2,000 characters is listed as adjusted", async () => {
    expect((await planCell("Notes", "x".repeat(2001))).adjustedRows).toMatchObject([
      { messages: ["Notes are cut to 2,000 characters"] },
    ]);
  });

  it("takes its decimal separator from the rest of its column", async () => {
    expect(await listImportedDetails("Name;Price\nCedar;1.250\nFig;89,50")).toMatchObject([
      { price: 1250 },
      { price: 89.5 },
    ]);
  });
});

describe("two identical rows", () => {
  const text = "Name,House\nThé Fumé,Sève\nThé Fumé,Sève";

  it("are both added to an empty collection", async () => {
    expect(await listImportedDetails(text)).toHaveLength(2);
  });

  it("match one stored fragrance once", async () => {
    const plan = await planCsvImport(text, [buildFragrance({ name: "the fume", house: "SEVE" })]);

    expect(plan).toMatchObject({
      existingRows: [{ rowNumber: 2 }],
      addedFragrances: [{ rowNumber: 3 }],
    });
  });
});
