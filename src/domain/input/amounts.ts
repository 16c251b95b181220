import {
  type DecimalSeparator,
  parseDecimal,
  type ParsedDecimal,
  roundDecimal,
} from "@/lib/decimal";

const CURRENCY_CODES =
  "usd|eur|gbp|chf|cad|aud|nzd|jpy|cny|inr|aed|sar|sek|nok|dkk|pln|czk|huf|ron|brl|mxn|sgd|hkd|zar|kr|zł|kč|fr|ft|rs";

/** A currency sign with an optional country prefix ("US$"), or a currency code. */
const CURRENCY_SOURCE = `(?:[a-z]{0,2}\\p{Sc}|(?:${CURRENCY_CODES})\\.?)`;
const CURRENCY_PATTERN = new RegExp(`^${CURRENCY_SOURCE}|${CURRENCY_SOURCE}$`, "giu");

/** The dash of a whole amount, as in "120,-". */
const ZERO_FRACTION_PATTERN = /[.,][-–]\s*$/;

const SIZE_PATTERN = /^(.*?)\s*(ml|(?:fl\.?\s*)?oz|ounces?)?\.?$/is;

/** The metric part of a dual label, as in "100 ml / 3.4 oz". */
const DUAL_LABEL_PATTERN = /^(?=.*oz).*?([\d.,]+\s*ml)/i;

const ML_PER_FLUID_OUNCE = 29.5735;

/** Retail labels round a metric size to ounces. */
const RETAIL_ML_BY_OUNCES = new Map([
  [0.17, 5],
  [0.33, 10],
  [0.34, 10],
  [0.5, 15],
  [1, 30],
  [1.6, 50],
  [1.7, 50],
  [2, 60],
  [2.5, 75],
  [3, 90],
  [3.3, 100],
  [3.4, 100],
  [4.2, 125],
  [5, 150],
  [6.7, 200],
  [6.8, 200],
]);

export type SizeUnit = "ml" | "oz";

/** Rounds to the precision at which a size or a price is entered. */
export const roundAmount = (amount: number): number => roundDecimal(amount, 2);

/** Parses a price with an optional currency sign or code. */
export const parsePrice = (text: string, usualSeparator?: DecimalSeparator): ParsedDecimal => {
  const numberText = text.trim().replace(CURRENCY_PATTERN, "").replace(ZERO_FRACTION_PATTERN, "");
  return parseDecimal(numberText, usualSeparator);
};

/** Parses a size in milliliters or fluid ounces. `defaultUnit` applies when `text` has no unit. */
export const parseSizeMl = (
  text: string,
  usualSeparator?: DecimalSeparator,
  defaultUnit: SizeUnit = "ml",
): ParsedDecimal => {
  const sizeText = DUAL_LABEL_PATTERN.exec(text)?.[1] ?? text.trim();
  const [, numberText = "", unit = defaultUnit] = SIZE_PATTERN.exec(sizeText) ?? [];
  const size = parseDecimal(numberText, usualSeparator);
  if (typeof size !== "number" || unit.toLowerCase() === "ml") {
    return size;
  }
  return RETAIL_ML_BY_OUNCES.get(size) ?? roundDecimal(size * ML_PER_FLUID_OUNCE, 1);
};
