import { foldText } from "./text";

/**
 * Returns the text that `createSearchMatcher` tests. It holds `fields` twice: without punctuation,
 * so that "leau" finds "L’Eau", and with it, so that "%" finds "100%".
 */
export const buildSearchText = (fields: readonly string[]): string => {
  const foldedText = foldText(fields.join(" "));
  return `${foldedText.replace(/[^\p{L}\p{N}\s]/gu, "")} ${foldedText}`;
};

/**
 * Returns a predicate that requires every word of `query`, in any order. Punctuation and symbols
 * are ignored unless `query` has nothing else.
 */
export const createSearchMatcher = (query: string): ((searchText: string) => boolean) => {
  const foldedQuery = foldText(query);
  const words = foldedQuery.replace(/['’]/g, "").match(/\p{L}+|\p{N}+/gu);
  const terms: string[] = words ?? foldedQuery.match(/\S+/g) ?? [];
  return (searchText) => terms.every((term) => searchText.includes(term));
};
