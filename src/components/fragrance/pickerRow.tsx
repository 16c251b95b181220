import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { FORM_LABELS, getStatusLabel, hasActiveStatus } from "@/domain/model/fragrance";
import type { FragranceUsage } from "@/domain/queries/indexedDiary";
import type { LocalDate } from "@/lib/localDate";

import { FragranceRow } from "./fragranceRow";
import { formatLastWorn } from "./usageLabels";

interface PickerRowProps {
  usage: FragranceUsage;
  today: LocalDate;
  isInWear: boolean;
  onPress: () => void;
}

export const PickerRow = ({
  usage: { fragrance, lastWornDate },
  today,
  isInWear,
  onPress,
}: PickerRowProps): ReactNode => {
  if (isInWear) {
    return (
      <FragranceRow
        disabled
        fragrance={fragrance}
        details={[fragrance.house, "In this wear"]}
        className="opacity-100"
        onPress={onPress}
      >
        <Icon name="checkmark-circle" size={24} />
      </FragranceRow>
    );
  }

  const isOwned = hasActiveStatus(fragrance, "owned");
  const valueLabel = isOwned ? formatLastWorn(lastWornDate, today) : getStatusLabel(fragrance);
  const formLabel = fragrance.form === "full_bottle" ? null : FORM_LABELS[fragrance.form];
  return (
    <FragranceRow
      fragrance={fragrance}
      details={[fragrance.house, formLabel]}
      valueLabel={valueLabel}
      onPress={onPress}
    >
      {isOwned ? (
        <Text variant="detail" tone="muted">
          {valueLabel}
        </Text>
      ) : (
        <Badge label={valueLabel} />
      )}
    </FragranceRow>
  );
};
