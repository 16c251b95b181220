// Hermes builds a new collator on each localeCompare call, so one instance is shared.
const collator = new Intl.Collator("en-US", { sensitivity: "base", numeric: true });

/** Replacements for characters that Unicode decomposition leaves unchanged. */
const FOLDED_CHARACTERS: Record<string, string> = {
  œ: "oe",
  æ: "ae",
  ø: "o",
  ß: "ss",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
  "°": "o",
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join("")}]`, "g");

/** Compares text for display, ignoring case and accents and ordering digits numerically. */
export const compareText = (left: string, right: string): number => collator.compare(left, right);

/** Compares ids, dates and timestamps by code unit. */
export const compareCodeUnits = (left: string, right: string): number => {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
};

/** Trims `text` and replaces each run of whitespace with one space. */
export const collapseWhitespace = (text: string): string => text.trim().replace(/\s+/g, " ");

export const normalizeNewlines = (text: string): string => text.replace(/\r\n?/g, "\n");

/** Lowercases `text`, removes accents and expands ligatures. */
export const foldText = (text: string): string =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? character);

/**
 * Returns a key that is equal for texts that differ only in case, accents, spacing or punctuation.
 * Text without letters or digits is its own key.
 */
export const toLookupKey = (text: string): string =>
  foldText(text).replace(/[^\p{L}\p{N}]/gu, "") || text.trim();

/** Counts code points, as zod's length checks do. */
export const countCharacters = (text: string): number => Array.from(text).length;

/** Cuts `text` to `maxLength` code points. */
export const truncateText = (text: string, maxLength: number): string =>
  Array.from(text).slice(0, maxLength).join("").trimEnd();

/** Joins the non-null `parts` with a middle dot. */
export const joinDetails = (parts: readonly (string | null)[]): string =>
  parts.filter((part) => part !== null).join(" · ");
