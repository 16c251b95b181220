import { buildDefaultWearDetails } from "@/domain/input/wearInput";
import type { Combination } from "@/domain/model/combination";
import { type Diary, EMPTY_DIARY, sortDiary } from "@/domain/model/diary";
import { DEFAULT_FRAGRANCE_DETAILS, type Fragrance } from "@/domain/model/fragrance";
import type { Wear } from "@/domain/model/wear";
import { indexDiary } from "@/domain/queries/indexedDiary";

/** The date of the fake clock at the start of every test, a Saturday. */
export const TODAY = "2027-01-09";

const TIMESTAMP = "2027-01-01T12:00:00.000Z";

let idCount = 0;

/** Ids increase, so records that tie on every other key keep a predictable order. */
export const generateId = () => `id-${String((idCount += 1)).padStart(7, "0")}`;

export const buildFragrance = (overrides: Partial<Fragrance> = {}): Fragrance => ({
  ...DEFAULT_FRAGRANCE_DETAILS,
  id: generateId(),
  name: "Cedar Dusk",
  house: "House A",
  color: "amber",
  photoUri: null,
  archivedAt: null,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildArchivedFragrance = (overrides: Partial<Fragrance> = {}) =>
  buildFragrance({ archivedAt: TIMESTAMP, ...overrides });

export const cedar = buildFragrance({ id: "cedar", name: "Cedar Dusk" });
export const fig = buildFragrance({ id: "fig", name: "Fig Terrace", color: "green" });
export const iris = buildFragrance({ id: "iris", name: "Iris Papier", color: "purple" });

interface WearOverrides extends Partial<Wear> {
  fragrances?: readonly Fragrance[];
  /** One value per fragrance. */
  sprays?: readonly number[];
}

export const buildWear = ({
  fragrances = [cedar],
  sprays = [],
  ...overrides
}: WearOverrides = {}): Wear => {
  const { slots: _slots, ...defaults } = buildDefaultWearDetails(TODAY);
  return {
    ...defaults,
    id: generateId(),
    comboId: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    items: fragrances.map((fragrance, index) => ({
      id: generateId(),
      fragranceId: fragrance.id,
      sprays: sprays[index] ?? 3,
    })),
    ...overrides,
  };
};

export const buildWears = (count: number, overrides?: WearOverrides) =>
  Array.from({ length: count }, () => buildWear(overrides));

export const buildCombination = (
  fragrances: readonly Fragrance[],
  name = "Fireside",
): Combination => ({
  id: generateId(),
  name,
  fragranceIds: fragrances.map((fragrance) => fragrance.id),
  createdAt: TIMESTAMP,
});

/** `fragrances` defaults to `cedar`, `fig` and `iris`. */
export const buildDiary = (overrides: Partial<Diary> = {}) =>
  sortDiary({ ...EMPTY_DIARY, fragrances: [cedar, fig, iris], ...overrides });

export const buildIndexedDiary = (overrides?: Partial<Diary>) => indexDiary(buildDiary(overrides));

export const listNames = (entries: readonly { fragrance: Fragrance }[]) =>
  entries.map((entry) => entry.fragrance.name);
