import { formatRelativeDate } from "@/lib/dateFormat";
import type { LocalDate } from "@/lib/localDate";
import { formatCurrency } from "@/lib/numberFormat";

export const NEVER_WORN_LABEL = "Never worn";

export const formatLastWorn = (lastWornDate: LocalDate | null, today: LocalDate): string =>
  lastWornDate === null ? NEVER_WORN_LABEL : formatRelativeDate(lastWornDate, today);

export const formatUnwornCost = (price: number, currency: string): string =>
  `${formatCurrency(price, currency)}, not yet worn`;
