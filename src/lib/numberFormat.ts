const numberFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 2 });
const amountFormat = new Intl.NumberFormat("en-US", {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

const NO_BREAK_SPACE = "\u00A0";

export const formatNumber = (value: number): string => numberFormat.format(value);

/** Returns the regular plural of `noun` unless `count` is 1. */
export const pluralizeNoun = (count: number, noun: string): string =>
  count === 1 ? noun : `${noun}s`;

/** Returns "1 wear" or "1,200 wears". */
export const formatCount = (count: number, noun: string): string =>
  `${formatNumber(count)} ${pluralizeNoun(count, noun)}`;

/** Returns "$1,250.00", or "CHF 1,250.00" when `symbol` ends in a letter. */
export const formatCurrency = (amount: number, symbol: string): string => {
  const separator = /[\p{L}.]$/u.test(symbol) ? NO_BREAK_SPACE : "";
  return `${symbol}${separator}${amountFormat.format(amount)}`;
};
