import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Chip, ChipScroller } from "@/components/ui/chip";
import { getWeatherLabel } from "@/domain/model/wear";
import type { WearFilter } from "@/domain/queries/history";
import { useDiary } from "@/store/hooks";

import { CRITERIA, CRITERION_LABELS, formatMinRating } from "./filterLabels";
import { FilterSheet } from "./filterSheet";

interface FilterBarProps {
  filter: WearFilter;
  onChange: (filter: WearFilter) => void;
}

/** One chip per criterion. An inactive chip opens its options, and an active one clears itself. */
export const FilterBar = ({ filter, onChange }: FilterBarProps): ReactNode => {
  const { fragranceById } = useDiary();
  const [openCriterion, setOpenCriterion] = useState<keyof WearFilter | null>(null);
  const { fragranceId, occasion, weather, minOverall } = filter;

  const valueLabels: Record<keyof WearFilter, string | null> = {
    fragranceId:
      fragranceId === null ? null : (fragranceById.get(fragranceId)?.name ?? "Deleted fragrance"),
    occasion,
    weather: getWeatherLabel(weather),
    minOverall: minOverall === null ? null : formatMinRating(minOverall),
  };

  const activeCriteria = CRITERIA.filter((criterion) => filter[criterion] !== null);
  const inactiveCriteria = CRITERIA.filter((criterion) => filter[criterion] === null);

  return (
    <View className="px-5 pb-1">
      {/* Active chips come first, and the key scrolls back to them when they change. */}
      <ChipScroller key={activeCriteria.length}>
        {[...activeCriteria, ...inactiveCriteria].map((criterion) => {
          const label = CRITERION_LABELS[criterion];
          const valueLabel = valueLabels[criterion];
          return valueLabel === null ? (
            <Chip
              key={criterion}
              label={label}
              accessibilityLabel={`Filter by ${label}`}
              onPress={() => setOpenCriterion(criterion)}
            />
          ) : (
            <Chip
              key={criterion}
              isSelected
              label={valueLabel}
              accessibilityLabel={`Clear ${label} filter, ${valueLabel}`}
              trailingIcon="close"
              onPress={() => onChange({ ...filter, [criterion]: null })}
            />
          );
        })}
      </ChipScroller>
      {openCriterion !== null && (
        <FilterSheet
          criterion={openCriterion}
          onSelect={(selection) => onChange({ ...filter, ...selection })}
          onClose={() => setOpenCriterion(null)}
        />
      )}
    </View>
  );
};
