import type { Concentration, FragranceForm, FragranceStatus } from "@/domain/model/fragrance";
import { FRAGRANCE_COLORS, type FragranceColor } from "@/domain/model/fragranceColor";
import { toLookupKey } from "@/lib/text";

/** Returns a lookup from spelling to value that ignores case, accents, spacing and punctuation. */
export const createSpellingLookup = <Value>(
  entries: readonly (readonly [value: Value, spellings: readonly string[]])[],
): ((text: string) => Value | undefined) => {
  const valueByKey = new Map(
    entries.flatMap(([value, spellings]) => spellings.map((text) => [toLookupKey(text), value])),
  );
  return (text) => valueByKey.get(toLookupKey(text));
};

export const findConcentration = createSpellingLookup<Concentration>([
  ["edt", ["edt", "eau de toilette", "toilette"]],
  ["edp", ["edp", "eau de parfum", "eau de perfume"]],
  ["parfum", ["parfum", "perfume", "pure parfum", "pure perfume"]],
  ["extrait", ["extrait", "extrait de parfum", "extract"]],
  ["edc", ["edc", "eau de cologne", "cologne"]],
  ["other", ["other"]],
]);

export const findForm = createSpellingLookup<FragranceForm>([
  ["full_bottle", ["full bottle", "bottle", "full", "full size", "fb", "flacon", "tester"]],
  ["decant", ["decant", "split", "travel", "travel size", "travel spray", "atomizer"]],
  ["sample", ["sample", "vial", "official sample"]],
]);

/** "archived" is an Owned fragrance that is finished or passed on. */
export const findStatus = createSpellingLookup<FragranceStatus | "archived">([
  ["owned", ["owned", "own", "have", "i have", "have it", "in collection", "collection"]],
  ["to_test", ["to test", "test", "tested", "to try", "try", "to sample", "sampled"]],
  ["to_test", ["want", "i want", "wanted", "want to try", "want to buy", "to buy"]],
  ["to_test", ["wish", "wishlist", "on wishlist", "watch list"]],
  ["archived", ["archived", "had", "i had", "finished", "used up", "empty"]],
  ["archived", ["sold", "swapped", "gave away", "given away"]],
]);

export const findBoolean = createSpellingLookup<boolean>([
  [true, ["yes", "y", "true", "1", "ja", "oui", "si"]],
  [true, ["x", "*", "✓", "✔", "✅", "★", "⭐", "♥", "❤️"]],
  [false, ["no", "n", "false", "0", "nein", "non"]],
]);

/** Also reads the checkboxes of an "Owned" column. */
export const findStatusOrBoolean: typeof findStatus = (text) => {
  const isOwned = findBoolean(text);
  if (isOwned === undefined) {
    return findStatus(text);
  }
  return isOwned ? "owned" : "to_test";
};

export const findNamedPrice = createSpellingLookup<number>([[0, ["gift", "gifted", "free"]]]);

export const findColor = createSpellingLookup<FragranceColor>(
  FRAGRANCE_COLORS.map((color) => [color, [color]]),
);

const EMPTY_VALUE_PATTERN = /^(?:|[-–—?]+|#?n\.?\/?a\.?|nan|null|none|unknown)$/i;

/** Returns whether `cell` is blank or a marker for a missing value, such as "N/A". */
export const isEmptyValue = (cell: string): boolean => EMPTY_VALUE_PATTERN.test(cell);
