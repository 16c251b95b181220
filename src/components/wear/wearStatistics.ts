import type { Statistic } from "@/components/ui/statistics";
import type { Wear } from "@/domain/model/wear";
import { formatRelativeDate, formatShortDate } from "@/lib/dateFormat";
import { addLocalDays, type LocalDate } from "@/lib/localDate";
import { formatNumber, pluralizeNoun } from "@/lib/numberFormat";

/** Returns "Today", "Yesterday" or a short date, any of which fits a column of `Statistics`. */
const formatCompactDate = (date: LocalDate, today: LocalDate): string =>
  date >= addLocalDays(today, -1) ? formatRelativeDate(date, today) : formatShortDate(date, today);

/** Returns the count and the last date of `wears`, which must be ordered newest first. */
export const listWearStatistics = (wears: readonly Wear[], today: LocalDate): Statistic[] => {
  const [latestWear] = wears;
  return [
    { label: pluralizeNoun(wears.length, "Wear"), value: formatNumber(wears.length) },
    { label: "Last worn", value: latestWear ? formatCompactDate(latestWear.date, today) : "Never" },
  ];
};
