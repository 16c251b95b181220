import type { ReactNode } from "react";

import { FragrancePicker } from "@/components/fragrance/fragrancePicker";
import { MenuSheet } from "@/components/ui/menuSheet";
import { Sheet } from "@/components/ui/sheet";
import { Stars } from "@/components/ui/stars";
import { WEATHER_ICONS } from "@/components/wear/weatherIcons";
import { RATING_VALUES, WEATHER_LABELS, WEATHER_VALUES } from "@/domain/model/wear";
import type { WearFilter } from "@/domain/queries/history";
import { listUsedTags } from "@/domain/queries/tags";
import { useDiary } from "@/store/hooks";

import { CRITERION_LABELS, formatMinRating } from "./filterLabels";

interface FilterSheetProps {
  criterion: keyof WearFilter;
  onSelect: (selection: Partial<WearFilter>) => void;
  onClose: () => void;
}

/** The options of one criterion. */
export const FilterSheet = ({ criterion, onSelect, onClose }: FilterSheetProps): ReactNode => {
  const { wears } = useDiary();
  const title = CRITERION_LABELS[criterion];

  switch (criterion) {
    case "fragranceId":
      return (
        <Sheet height="tall" title={title} onClose={onClose}>
          <FragrancePicker
            onPick={(fragranceId) => {
              onClose();
              onSelect({ fragranceId });
            }}
          />
        </Sheet>
      );
    case "occasion":
      return (
        <MenuSheet
          title={title}
          items={listUsedTags(wears, "occasion").map((occasion) => ({
            label: occasion,
            onPress: () => onSelect({ occasion }),
          }))}
          emptyMessage="Give a wear an occasion, and you can filter by it here."
          onClose={onClose}
        />
      );
    case "weather":
      return (
        <MenuSheet
          title={title}
          items={WEATHER_VALUES.map((weather) => ({
            icon: WEATHER_ICONS[weather],
            label: WEATHER_LABELS[weather],
            onPress: () => onSelect({ weather }),
          }))}
          onClose={onClose}
        />
      );
    case "minOverall":
      return (
        <MenuSheet
          title="Overall rating"
          items={RATING_VALUES.map((minOverall) => ({
            label: formatMinRating(minOverall),
            trailing: <Stars rating={minOverall} />,
            onPress: () => onSelect({ minOverall }),
          })).reverse()}
          onClose={onClose}
        />
      );
  }
};
