import type { ReactNode } from "react";

import { Text } from "@/components/ui/text";
import { formatDate, formatShortDate } from "@/lib/dateFormat";
import type { LocalDate } from "@/lib/localDate";

interface DateHeadingProps {
  date: LocalDate;
  today: LocalDate;
  className?: string;
}

/** A muted weekday beside a bold date. */
export const DateHeading = ({ date, today, className }: DateHeadingProps): ReactNode => (
  <Text role="heading" tone="muted" className={className}>
    {formatDate(date, "EEEE")} <Text variant="strong">{formatShortDate(date, today)}</Text>
  </Text>
);
