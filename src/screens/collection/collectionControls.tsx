import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { FRAGRANCE_SEARCH_PLACEHOLDER } from "@/components/fragrance/fragrancePicker";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { MenuSheet } from "@/components/ui/menuSheet";
import { SearchInput } from "@/components/ui/searchInput";
import { SegmentedControl } from "@/components/ui/segmentedControl";
import { COLLECTION_SORTS } from "@/domain/queries/collection";

import {
  type CollectionOptionsProps,
  SEGMENT_LABELS,
  SEGMENTS,
  SORT_LABELS,
} from "./collectionOptions";

export const CollectionControls = ({
  options,
  getCount,
  onChange,
}: CollectionOptionsProps): ReactNode => {
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);
  const sortLabel = SORT_LABELS[options.sort];
  return (
    <View className="gap-2 px-5 pt-1">
      <SegmentedControl
        label="Show"
        values={SEGMENTS}
        labels={SEGMENT_LABELS}
        getCount={getCount}
        selectedValue={options.segment}
        onChange={(segment) => onChange({ segment })}
      />
      <View className="gap-1">
        <SearchInput
          placeholder={FRAGRANCE_SEARCH_PLACEHOLDER}
          query={options.query}
          onChange={(query) => onChange({ query })}
        />
        <ChipScroller>
          <Chip
            icon="swap-vertical"
            label={sortLabel}
            accessibilityLabel={`Sort by ${sortLabel}`}
            trailingIcon="chevron-down"
            onPress={() => setIsSortMenuOpen(true)}
          />
          <Chip
            icon={options.isFavoritesOnly ? "heart" : "heart-outline"}
            label="Favorites"
            isSelected={options.isFavoritesOnly}
            onPress={() => onChange({ isFavoritesOnly: !options.isFavoritesOnly })}
          />
        </ChipScroller>
      </View>
      {isSortMenuOpen && (
        <MenuSheet
          title="Sort by"
          items={COLLECTION_SORTS.map((sort) => ({
            label: SORT_LABELS[sort],
            isSelected: sort === options.sort,
            onPress: () => onChange({ sort }),
          }))}
          onClose={() => setIsSortMenuOpen(false)}
        />
      )}
    </View>
  );
};
