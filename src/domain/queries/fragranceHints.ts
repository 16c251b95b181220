import type { Fragrance } from "@/domain/model/fragrance";
import { rankByFrequency } from "@/lib/collections";
import { memoizeByReference } from "@/lib/memoize";
import { buildSearchText, createSearchMatcher } from "@/lib/search";
import { toLookupKey } from "@/lib/text";

const MAX_HOUSE_SUGGESTIONS = 6;

type NameAndHouse = Pick<Fragrance, "name" | "house">;

const listHousesByFrequency = memoizeByReference((fragrances: readonly Fragrance[]) =>
  rankByFrequency(fragrances.map((fragrance) => fragrance.house)).map((house) => ({
    house,
    searchText: buildSearchText([house]),
  })),
);

/** Returns the most used houses that match `typedText`, or none once it is exactly one of them. */
export const suggestHouses = (fragrances: readonly Fragrance[], typedText: string): string[] => {
  const isMatch = createSearchMatcher(typedText);
  const houses = listHousesByFrequency(fragrances)
    .filter(({ searchText }) => isMatch(searchText))
    .map(({ house }) => house);
  return houses.includes(typedText.trim()) ? [] : houses.slice(0, MAX_HOUSE_SUGGESTIONS);
};

export const getNameAndHouseKey = memoizeByReference(
  ({ name, house }: NameAndHouse) => `${toLookupKey(name)}\n${toLookupKey(house)}`,
);

/** Returns a fragrance other than `excludedId` with the same normalized name and house. */
export const findDuplicateFragrance = (
  fragrances: readonly Fragrance[],
  nameAndHouse: NameAndHouse,
  excludedId?: string,
): Fragrance | undefined => {
  const key = getNameAndHouseKey(nameAndHouse);
  return fragrances.find(
    (fragrance) => fragrance.id !== excludedId && getNameAndHouseKey(fragrance) === key,
  );
};
