export type DecimalSeparator = "." | ",";

/** A number, or the reason why the text does not denote exactly one. */
export type ParsedDecimal = number | "invalid" | "ambiguous";

// Two-digit groups are accepted before the last group, as in the Indian "1,00,000".
const PATTERN_BY_SEPARATOR: Record<DecimalSeparator, RegExp> = {
  ".": /^(-?)(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/,
  ",": /^(-?)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

/** Converts full-width and Arabic-Indic digits and separators, and special spaces, to ASCII. */
const toAsciiDigits = (text: string): string =>
  text
    .normalize("NFKC")
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace("٫", ".");

const parseWithSeparator = (text: string, separator: DecimalSeparator): number | null => {
  const match = PATTERN_BY_SEPARATOR[separator].exec(toAsciiDigits(text).trim());
  if (match === null) {
    return null;
  }
  const [, sign = "", integerPart = "", fractionPart = ""] = match;
  const value = Number(`${sign}${integerPart.replace(/\D/g, "")}.${fractionPart}`);
  return Number.isNaN(value) ? null : value;
};

/**
 * Parses a number written with either decimal separator and optional digit grouping.
 *
 * `preferredSeparator` decides text that is valid with both separators. Without it, "1,250" is
 * 1250, as in US English, and "1.250" is ambiguous.
 */
export const parseDecimal = (
  text: string,
  preferredSeparator?: DecimalSeparator,
): ParsedDecimal => {
  const pointValue = parseWithSeparator(text, ".");
  const commaValue = parseWithSeparator(text, ",");
  if (pointValue === null || commaValue === null || pointValue === commaValue) {
    return pointValue ?? commaValue ?? "invalid";
  }
  if (preferredSeparator === undefined && text.includes(".")) {
    return "ambiguous";
  }
  return preferredSeparator === "," ? commaValue : pointValue;
};

/** Returns the decimal separator of `texts`, or undefined if they show neither or both. */
export const detectDecimalSeparator = (texts: readonly string[]): DecimalSeparator | undefined => {
  const hasDecimalPoint = texts.some((text) => /\d\.\d{1,2}(?![\d.,])/.test(text));
  const hasDecimalComma = texts.some((text) => /\d,\d{1,2}(?![\d.,])/.test(text));
  if (hasDecimalPoint === hasDecimalComma) {
    return undefined;
  }
  return hasDecimalComma ? "," : ".";
};

export const roundDecimal = (value: number, fractionDigitCount: number): number => {
  const scale = 10 ** fractionDigitCount;
  return Math.round(value * scale) / scale;
};
