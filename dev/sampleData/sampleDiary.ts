import { buildNewFragrance } from "@/domain/changes/fragranceChanges";
import type { Combination } from "@/domain/model/combination";
import { type Diary, sortDiary } from "@/domain/model/diary";
import { type Fragrance, MAX_NAME_LENGTH } from "@/domain/model/fragrance";
import { DEFAULT_SETTINGS } from "@/domain/model/settings";
import type { Wear } from "@/domain/model/wear";
import { addLocalDays, type LocalDate } from "@/lib/localDate";

import { createRandom, type Random } from "./random";
import { generateWear } from "./randomWear";
import { SAMPLE_ROWS, type SampleRole } from "./sampleFragrances";

const SEED = 7;
const DAY_COUNT = 425;
const FAVORITE_NAMES = new Set(["Cedar Dusk", "Thé Fumé", "Rose Ardoise"]);

const FRAGRANCE_NAMES_BY_COMBINATION = {
  Fireside: ["Cedar Dusk", "Vanille Nocturne"],
  "Reading Room": ["Thé Fumé", "Iris Papier"],
  "Late Train": ["Vanille Nocturne", "Cedar Dusk", "Cœur Noir"],
};

const buildFragrances = (random: Random, role: SampleRole, today: LocalDate): Fragrance[] =>
  SAMPLE_ROWS[role].map(([name, house, concentration, form, color, sizeMl, price, notesText]) => {
    const isRecent = role === "unworn" || role === "toTest";
    const addedDate = addLocalDays(today, isRecent ? -20 : -DAY_COUNT - random.nextInteger(0, 300));
    const timestamp = `${addedDate}T12:00:00.000Z`;
    const status = role === "toTest" ? "to_test" : "owned";
    const purchaseDate = status === "owned" ? addedDate : null;
    const favorite = FAVORITE_NAMES.has(name);
    const details = { name, house, concentration, form, color, sizeMl, price, notesText };
    return {
      ...buildNewFragrance(
        random.nextId(),
        { ...details, status, purchaseDate, favorite },
        timestamp,
      ),
      archivedAt: role === "archived" ? timestamp : null,
    };
  });

const buildCombinations = (
  random: Random,
  fragrances: readonly Fragrance[],
  today: LocalDate,
): Combination[] =>
  Object.entries(FRAGRANCE_NAMES_BY_COMBINATION).map(([name, fragranceNames]) => ({
    id: random.nextId(),
    name,
    fragranceIds: fragranceNames.flatMap(
      (fragranceName) => fragrances.find((fragrance) => fragrance.name === fragranceName)?.id ?? [],
    ),
    createdAt: `${addLocalDays(today, -DAY_COUNT)}T12:00:00.000Z`,
  }));

/** Returns 24 invented fragrances and 14 months of wears that end `today`. */
export const buildSampleDiary = (today: LocalDate): Diary => {
  const random = createRandom(SEED);
  const regular = buildFragrances(random, "regular", today);
  const stale = buildFragrances(random, "stale", today);
  const toTest = buildFragrances(random, "toTest", today);
  const archived = buildFragrances(random, "archived", today);
  const fragrances = [
    ...regular,
    ...stale,
    ...toTest,
    ...archived,
    ...buildFragrances(random, "unworn", today),
  ];
  const combinations = buildCombinations(random, fragrances, today);

  const pickFragranceIds = (daysAgo: number): readonly string[] => {
    // Every fourth day back from today has one of the combinations, then one of two trials.
    const scheduledSets = [
      ...combinations.map(({ fragranceIds }) => fragranceIds),
      ...toTest.slice(0, 2).map(({ id }) => [id]),
    ];
    const scheduledSet = daysAgo % 4 === 0 ? scheduledSets[daysAgo / 4] : undefined;
    if (scheduledSet !== undefined) {
      return scheduledSet;
    }
    if (random.nextBoolean(0.16)) {
      return [];
    }
    if (random.nextBoolean(0.14)) {
      return random.pickItem(combinations, 1.6).fragranceIds;
    }
    const seasonalFavorite = regular[Math.floor(daysAgo / 50) % 5];
    if (seasonalFavorite && random.nextBoolean(0.3)) {
      return [seasonalFavorite.id];
    }
    const isFromEarlierRotation = daysAgo > 45 && random.nextBoolean(0.12);
    return [random.pickItem(isFromEarlierRotation ? [...stale, ...archived] : regular, 1.4).id];
  };

  const wears: Wear[] = [];
  for (let daysAgo = 0; daysAgo < DAY_COUNT; daysAgo += 1) {
    const fragranceIds = pickFragranceIds(daysAgo);
    if (fragranceIds.length > 0) {
      wears.push(generateWear(random, addLocalDays(today, -daysAgo), fragranceIds));
    }
  }
  return sortDiary({ fragrances, wears, combinations, settings: DEFAULT_SETTINGS });
};

const LONG_SUFFIX =
  " Absolu Intense, Édition Limitée du Vingtième Anniversaire pour les Collectionneurs";

/** Returns `diary` with every fragrance name and house extended to the maximum length. */
export const extendNames = (diary: Diary): Diary => ({
  ...diary,
  fragrances: diary.fragrances.map((fragrance) => ({
    ...fragrance,
    name: fragrance.name.padEnd(MAX_NAME_LENGTH, LONG_SUFFIX).trim(),
    house: fragrance.house.padEnd(MAX_NAME_LENGTH, LONG_SUFFIX).trim(),
  })),
});
