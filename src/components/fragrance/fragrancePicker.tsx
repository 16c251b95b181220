import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { View } from "react-native";

import { Divider } from "@/components/ui/divider";
import { SearchInput } from "@/components/ui/searchInput";
import { SheetList } from "@/components/ui/sheetList";
import { Text } from "@/components/ui/text";
import { getStatusLabel } from "@/domain/model/fragrance";
import { listPickerFragrances } from "@/domain/queries/collection";
import type { FragranceUsage } from "@/domain/queries/indexedDiary";
import { useDiary } from "@/store/hooks";
import { useToday } from "@/store/useToday";

import { PickerRow } from "./pickerRow";

export const FRAGRANCE_SEARCH_PLACEHOLDER = "Search name, house or notes";

interface FragrancePickerProps {
  /** Fragrances that are shown checked and cannot be picked. */
  wearFragranceIds?: readonly string[];
  renderHeader?: (query: string) => ReactNode;
  onPick: (fragranceId: string) => void;
}

/** The searchable collection, grouped by status, for a tall sheet. */
export const FragrancePicker = ({
  wearFragranceIds,
  renderHeader,
  onPick,
}: FragrancePickerProps): ReactNode => {
  const diary = useDiary();
  const today = useToday();
  const listRef = useRef<FlashListRef<FragranceUsage>>(null);
  const [query, setQuery] = useState("");
  const usages = listPickerFragrances(diary, query);

  const changeQuery = (newQuery: string): void => {
    listRef.current?.scrollToTop({ animated: false });
    setQuery(newQuery);
  };

  const renderRow = (
    usage: FragranceUsage,
    previousUsage: FragranceUsage | undefined,
  ): ReactElement => {
    const { fragrance } = usage;
    const groupLabel = getStatusLabel(fragrance);
    const continuesGroup = previousUsage && getStatusLabel(previousUsage.fragrance) === groupLabel;
    return (
      <View>
        {continuesGroup ? (
          <Divider />
        ) : (
          <Text role="heading" variant="label" tone="muted" className="pt-3">
            {groupLabel}
          </Text>
        )}
        <PickerRow
          usage={usage}
          today={today}
          isInWear={wearFragranceIds?.includes(fragrance.id) ?? false}
          onPress={() => onPick(fragrance.id)}
        />
      </View>
    );
  };

  return (
    <>
      <View className="px-5 pb-1">
        <SearchInput
          placeholder={FRAGRANCE_SEARCH_PLACEHOLDER}
          query={query}
          onChange={changeQuery}
        />
      </View>
      <SheetList
        ref={listRef}
        data={usages}
        keyExtractor={(usage) => usage.fragrance.id}
        renderItem={({ item, index }) => renderRow(item, usages[index - 1])}
        ListHeaderComponent={<View>{renderHeader?.(query.trim())}</View>}
        ListEmptyComponent={
          <Text tone="muted" className="px-6 py-8 text-center">
            {query.trim() === ""
              ? "Fragrances you add will be listed here."
              : `No fragrance matches “${query.trim()}”.`}
          </Text>
        }
      />
    </>
  );
};
