import { listImportedDetails, pickCsvFile, planCsvImport } from "@test/support/csv";

describe("a file's layout", () => {
  it.each([
    ["semicolons", "Name;House;Price\nCedar;Nord;89,50"],
    ["tabs", "Name\tHouse\tPrice\nCedar\tNord\t89.50"],
    ["pipes", "Name|House|Price\nCedar|Nord|89.50"],
    ["a separator line", "sep=;\nName;House;Price\nCedar;Nord;89,50"],
    ["a byte-order mark", "\uFEFFName,House,Price\nCedar,Nord,89.50"],
    ["mixed line endings", "Name,House,Price\r\nCedar,Nord,89.50\r"],
    ["stray spaces and capitals", " NAME , house ,PRICE \n Cedar\u00A0, Nord , 89.50 "],
    ["a title and empty rows", "My perfumes, 2026\n\n,,\nName,House,Price\n\nCedar,Nord,89.50\n,,"],
    ["another column order", ",Cost (EUR),Brand,Perfume\n,€89.50,Nord,Cedar"],
    ["spaces before quoted cells", 'Name, House, Price\n"Cedar", "Nord", "89,50"'],
  ])("does not change the result with %s", async (_description, text) => {
    expect(await planCsvImport(text)).toMatchObject({
      addedFragrances: [{ details: { name: "Cedar", house: "Nord", price: 89.5 } }],
      adjustedRows: [],
    });
  });

  it("reads a Type column of concentrations as the concentration", async () => {
    expect(await listImportedDetails("Name,Type\nCedar,EDP")).toMatchObject([
      { concentration: "edp" },
    ]);
  });

  it("prefers the price paid to the retail price", async () => {
    expect(await listImportedDetails("Name,Retail price,Paid\nCedar,200,150")).toMatchObject([
      { price: 150 },
    ]);
  });

  it.each([
    ["has more cells than the header", "Name,House\nCedar, Dusk,Nord", /^Has more cells/],
    ["is a section heading", "Name,House\nDECANTS,", /^Looks like a heading/],
    ["is a total", "Name,House,Price\nTotal spent,,120", /^Looks like a total/],
    ["repeats the header", "Name,House\nName,House", /^Repeats the column names/],
    ["has a name over 80 characters", `Name,House\n${"x".repeat(81)},Nord`, /over 80 characters$/],
  ])("skips a row that %s", async (_description, text, expectedReason) => {
    expect(await planCsvImport(text)).toMatchObject({
      addedFragrances: [],
      skippedRows: [{ rowNumber: 2, messages: [expect.stringMatching(expectedReason)] }],
    });
  });

  it.each([
    ["no content", "", "has no fragrances"],
    ["only a header", "Name,House\n", "has no fragrances"],
    [
      "an unclosed quote",
      'Name,House\nCedar,Nord\n"Fig,Casa\nIris,Sève',
      "Row 3 has a quotation mark",
    ],
    [
      "UTF-16 without a byte-order mark",
      Uint8Array.from(Buffer.from("Name\nCedar", "utf16le")),
      "CSV UTF-8",
    ],
    ["over 20,000 rows", `Name\n${"Cedar\n".repeat(20_001)}`, "more than 20,000 rows"],
    ["over 10 MB", new Uint8Array(10 * 1024 ** 2 + 1), "larger than 10 MB"],
  ])("is rejected with %s", async (_description, content, expectedReason) => {
    expect(await pickCsvFile(content)).toMatchObject({
      reason: expect.stringContaining(expectedReason),
    });
  });

  it("reports an unknown header, and does not mistake a later value for it", async () => {
    const { skippedRows } = await planCsvImport("Title,Category\nCedar,Designer");

    expect(skippedRows[0]).toMatchObject({
      rowNumber: 1,
      messages: [expect.stringMatching(/^Read as the column names/)],
    });
  });

  it("reports a row of several cells above the header", async () => {
    const { skippedRows } = await planCsvImport("Fig,Casa\nName,House\nCedar,Nord");

    expect(skippedRows).toMatchObject([{ rowNumber: 1, messages: ["Above the column names"] }]);
  });

  it("is accepted with exactly 20,000 rows", async () => {
    expect((await pickCsvFile(`Name\n${"Cedar\n".repeat(20_000)}`))?.status).toBe("parsed");
  });
});
