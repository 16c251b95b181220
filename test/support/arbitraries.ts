import fc from "fast-check";

import {
  CONCENTRATIONS,
  FRAGRANCE_FORMS,
  FRAGRANCE_STATUSES,
  fragranceDetailsSchema,
} from "@/domain/model/fragrance";
import { FRAGRANCE_COLORS } from "@/domain/model/fragranceColor";
import { addLocalDays } from "@/lib/localDate";

import { TODAY } from "./builders";

export const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 100 };

/** Fragments that have a meaning in CSV, JSON, SQL or a spreadsheet. */
const SPECIAL_FRAGMENTS = [
  ..."=+-@'\",;|\t\n\\ ".split(""),
  "NA",
  "007",
  "(EDT)",
  "Name",
  "Гоша 🌹",
];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_FRAGMENTS),
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
  ),
  maxLength: 8,
});

export const dateArbitrary = fc.nat(4000).map((dayCount) => addLocalDays(TODAY, -dayCount));

const nameArbitrary = textArbitrary.filter((text) => text.trim() !== "");

const createAmountArbitrary = (min: number, max: number) =>
  fc.option(fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100));

export const fragranceDetailsArbitrary = fc
  .record({
    name: nameArbitrary,
    house: nameArbitrary,
    concentration: fc.constantFrom(...CONCENTRATIONS),
    form: fc.constantFrom(...FRAGRANCE_FORMS),
    status: fc.constantFrom(...FRAGRANCE_STATUSES),
    sizeMl: createAmountArbitrary(0.5, 1000),
    price: createAmountArbitrary(0, 100_000),
    purchaseDate: fc.option(dateArbitrary),
    favorite: fc.boolean(),
    notesText: textArbitrary,
    color: fc.constantFrom(...FRAGRANCE_COLORS),
  })
  .map((details) => fragranceDetailsSchema.parse(details));
