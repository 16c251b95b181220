export type DecimalSeparator = "." | ",";

/** A number, or the reason why the text does not denote exactly one. */
export type ParsedDecimal = number | "invalid" | "ambiguous";

// Two-digit groups are accepted before the last group, as in the Indian "1,00,000".
const PATTERN_BY_SEPARATOR: Record<DecimalSeparator, RegExp> = {
  ".": /^(-?)(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/,
  ",": /^(-?)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

const ARABIC_INDIC_ZERO = 0x0660;

/** Converts full-width and Arabic-Indic digits and separators, and special spaces, to ASCII. */
const toAsciiDigits = (text: string): string =>
  text
    .normalize("NFKC")
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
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
 * Text that is valid with both separators is read as thousands unless it uses `usualSeparator`, in
 * which case it is ambiguous. By default, "1,250" is 1250 and "1.250" is ambiguous.
 */
export const parseDecimal = (
  text: string,
  usualSeparator: DecimalSeparator = ".",
): ParsedDecimal => {
  const pointValue = parseWithSeparator(text, ".");
  const commaValue = parseWithSeparator(text, ",");
  if (pointValue === null || commaValue === null || pointValue === commaValue) {
    return pointValue ?? commaValue ?? "invalid";
  }
  if (text.includes(usualSeparator)) {
    return "ambiguous";
  }
  return usualSeparator === "," ? commaValue : pointValue;
};

/** Returns a comma if that is the only decimal separator in `texts`, as in "89,50" or "120,-". */
export const detectDecimalSeparator = (texts: readonly string[]): DecimalSeparator => {
  const hasDecimalPoint = texts.some((text) => /\d\.\d{1,2}(?![\d.,])/.test(text));
  const hasDecimalComma = texts.some((text) => /\d,(?:\d{1,2}|[-–])(?![\d.,])/.test(text));
  return hasDecimalComma && !hasDecimalPoint ? "," : ".";
};

export const roundDecimal = (value: number, fractionDigitCount: number): number => {
  const scale = 10 ** fractionDigitCount;
  return Math.round(value * scale) / scale;
};
