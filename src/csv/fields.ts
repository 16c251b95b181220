import { createSpellingLookup } from "./spellings";

/** The fields that an import reads, in the column order of the collection export. */
export const CSV_FIELDS = [
  "name",
  "house",
  "concentration",
  "form",
  "status",
  "sizeMl",
  "price",
  "purchaseDate",
  "favorite",
  "color",
  "archived",
  "notesText",
] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

/** Shown on the review screen, and written as the headers of the collection export. */
export const CSV_FIELD_LABELS: Record<CsvField, string> = {
  name: "Name",
  house: "House",
  concentration: "Concentration",
  form: "Form",
  status: "Status",
  sizeMl: "Size (ml)",
  price: "Price",
  purchaseDate: "Purchase date",
  favorite: "Favorite",
  color: "Color",
  archived: "Archived",
  notesText: "Notes",
};

/** When a file has several synonyms of one field, the earliest in this list wins. */
const HEADER_SYNONYMS: Record<CsvField, readonly string[]> = {
  name: ["fragrance name", "perfume name", "name", "fragrance", "perfume", "scent", "nom", "duft"],
  house: [
    "house",
    "brand",
    "brand name",
    "maker",
    "designer",
    "maison",
    "marque",
    "marke",
    "marca",
  ],
  concentration: ["concentration", "conc", "strength", "konzentration"],
  form: ["form", "format", "bottle type", "container", "type"],
  status: ["status", "ownership", "owned", "list"],
  sizeMl: ["size", "size ml", "size oz", "bottle size", "volume", "ml", "oz", "größe", "taille"],
  price: ["price paid", "paid", "purchase price", "price", "cost", "retail price", "prix", "preis"],
  purchaseDate: [
    "purchase date",
    "date purchased",
    "date of purchase",
    "purchased",
    "purchased on",
    "bought",
    "date bought",
    "bought on",
    "acquired",
    "date acquired",
    "kaufdatum",
    "date",
  ],
  favorite: ["favorite", "favourite", "fav", "fave"],
  color: ["color", "colour"],
  archived: ["archived"],
  notesText: [
    "notes",
    "note",
    "comments",
    "comment",
    "remarks",
    "thoughts",
    "review",
    "my review",
    "description",
    "notizen",
  ],
};

interface HeaderMatch {
  field: CsvField;
  synonymIndex: number;
}

const findSynonym = createSpellingLookup<HeaderMatch>(
  CSV_FIELDS.flatMap((field) =>
    HEADER_SYNONYMS[field].map((text, synonymIndex) => [{ field, synonymIndex }, [text]] as const),
  ),
);

const BRACKETED_TEXT_PATTERN = /[([].*[)\]]/;
const RATE_PATTERN = /\bper\b|\/\s*(?:ml|wear)/i;

/** Matches `header` to a field. It ignores the unit in "Price (EUR)", but not "Price (per ml)". */
export const matchHeader = (header: string): HeaderMatch | undefined =>
  findSynonym(RATE_PATTERN.test(header) ? header : header.replace(BRACKETED_TEXT_PATTERN, ""));
