import { MAX_RATING, type Wear, type Weather } from "@/domain/model/wear";
import type { LocalDate } from "@/lib/localDate";

import type { Random } from "./random";

const OCCASIONS = ["Work", "Everyday", "Home", "Dinner", "Night out", "Date", "Formal", "Travel"];
const MOODS = ["Calm", "Confident", "Cozy", "Fresh", "Playful", "Romantic"];

const WEATHERS_BY_QUARTER: readonly (readonly Weather[])[] = [
  ["cold", "cool", "rainy"],
  ["mild", "warm", "rainy"],
  ["hot", "warm", "humid"],
  ["cool", "cold", "rainy"],
];

const NOTES = [
  "Sharp for the first hour, then it softens by lunch. Still on my scarf at ten.",
  "Two compliments before noon.",
  "Better on fabric than on skin.",
  "One spray fewer next time; it filled the elevator.",
  "The drydown is the best part. Warm and a little powdery.",
  "Gone by three, but lovely while it lasted.",
];

/** Returns a wear of `fragranceIds` with plausible details, some of them left unset. */
export const generateWear = (
  random: Random,
  date: LocalDate,
  fragranceIds: readonly string[],
): Wear => {
  const timestamp = `${date}T0${random.nextInteger(0, 6)}:${random.nextInteger(10, 59)}:00.000Z`;
  const weathers = WEATHERS_BY_QUARTER[Math.floor((Number(date.slice(5, 7)) - 1) / 3)] ?? [];
  const isRated = random.nextBoolean(0.85);
  const generateRating = (min: number): number | null =>
    isRated ? random.nextInteger(min, MAX_RATING) : null;

  return {
    id: random.nextId(),
    date,
    occasion: random.nextBoolean(0.9) ? random.pickItem(OCCASIONS, 1.8) : null,
    weather: random.nextBoolean(0.9) ? random.pickItem(weathers, 1.4) : null,
    mood: random.nextBoolean(0.7) ? random.pickItem(MOODS) : null,
    note: random.nextBoolean(0.3) ? random.pickItem(NOTES) : "",
    longevity: generateRating(3),
    projection: generateRating(2),
    sillage: generateRating(2),
    overall: generateRating(3),
    comboId: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    items: fragranceIds.map((fragranceId) => ({
      id: random.nextId(),
      fragranceId,
      sprays: random.nextInteger(2, 4),
    })),
  };
};
