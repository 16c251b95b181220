import { buildNewFragrance } from "@/domain/changes/fragranceChanges";
import { type Combination, getFragranceSetKey } from "@/domain/model/combination";
import { type Diary, sortDiary } from "@/domain/model/diary";
import {
  CONCENTRATIONS,
  type Fragrance,
  FRAGRANCE_FORMS,
  type FragranceDetails,
} from "@/domain/model/fragrance";
import { FRAGRANCE_COLORS } from "@/domain/model/fragranceColor";
import { DEFAULT_SETTINGS } from "@/domain/model/settings";
import { addLocalDays, type LocalDate } from "@/lib/localDate";

import { createRandom, type Random } from "./random";
import { generateWear } from "./randomWear";

export interface DiarySize {
  fragranceCount: number;
  wearCount: number;
  combinationCount: number;
}

export const DIARY_SIZES = {
  typical: { fragranceCount: 300, wearCount: 3000, combinationCount: 30 },
  large: { fragranceCount: 3000, wearCount: 30_000, combinationCount: 300 },
} satisfies Record<string, DiarySize>;

const DAY_COUNT = 8 * 365;
const MATERIALS =
  "Cèdre Amber Iris Vetiver Rose Oud Thé Fig Néroli Musk Cuir Salt Yuzu Vanille Moss Santal".split(
    " ",
  );
const QUALIFIERS =
  "Noir Dusk Fumé Blanc Archive Sauvage Rain Impérial Terrace d’Hiver Nocturne Doré Line".split(
    " ",
  );
const HOUSE_PREFIXES = ["Maison", "Atelier", "Casa", "Studio"];

const generateFragrance = (random: Random, today: LocalDate): Fragrance => {
  const addedDate = addLocalDays(today, -random.nextInteger(0, DAY_COUNT));
  const details: FragranceDetails = {
    name: `${random.pickItem(MATERIALS)} ${random.pickItem(QUALIFIERS)} ${random.nextInteger(1, 99)}`,
    house: `${random.pickItem(HOUSE_PREFIXES)} ${random.pickItem(QUALIFIERS)}`,
    concentration: random.pickItem(CONCENTRATIONS),
    form: random.pickItem(FRAGRANCE_FORMS, 2),
    status: random.nextBoolean(0.8) ? "owned" : "to_test",
    sizeMl: random.pickItem([2, 10, 30, 50, 100]),
    price: random.nextBoolean(0.8) ? random.nextInteger(500, 35_000) / 100 : null,
    purchaseDate: random.nextBoolean(0.6) ? addedDate : null,
    favorite: random.nextBoolean(0.15),
    notesText: Array.from({ length: random.nextInteger(0, 12) }, () =>
      random.pickItem(MATERIALS),
    ).join(", "),
    color: random.pickItem(FRAGRANCE_COLORS),
  };
  return buildNewFragrance(random.nextId(), details, `${addedDate}T12:00:00.000Z`);
};

/** Returns a diary of `size` that spans eight years up to `today`, and depends only on `seed`. */
export const generateDiary = (size: DiarySize, today: LocalDate, seed: number): Diary => {
  const random = createRandom(seed);
  const fragrances = Array.from({ length: size.fragranceCount }, () =>
    generateFragrance(random, today),
  );

  const pickFragranceIds = (count: number): string[] => {
    const ids = new Set<string>();
    while (ids.size < count) {
      ids.add(random.pickItem(fragrances, 2).id);
    }
    return [...ids];
  };

  const combinationBySetKey = new Map<string, Combination>();
  while (combinationBySetKey.size < size.combinationCount) {
    const fragranceIds = pickFragranceIds(random.nextInteger(2, 3));
    const name = `${random.pickItem(QUALIFIERS)} Blend ${combinationBySetKey.size + 1}`;
    combinationBySetKey.set(getFragranceSetKey(fragranceIds), {
      id: random.nextId(),
      name,
      fragranceIds,
      createdAt: `${today}T00:00:00.000Z`,
    });
  }
  const combinations = [...combinationBySetKey.values()];

  const wears = Array.from({ length: size.wearCount }, () => {
    const date = addLocalDays(today, -random.nextInteger(0, DAY_COUNT));
    if (combinations.length > 0 && random.nextBoolean(0.15)) {
      const combination = random.pickItem(combinations, 2);
      return { ...generateWear(random, date, combination.fragranceIds), comboId: combination.id };
    }
    return generateWear(random, date, pickFragranceIds(random.pickItem([1, 2, 3], 4)));
  });
  return sortDiary({ fragrances, wears, combinations, settings: DEFAULT_SETTINGS });
};
