import { type ReactNode, useState } from "react";
import { View } from "react-native";

import {
  NO_COMBINATIONS_MESSAGE,
  NO_COMBINATIONS_TITLE,
} from "@/components/combination/combinationLabels";
import { CombinationRow } from "@/components/combination/combinationRow";
import { Illustration } from "@/components/fragrance/illustration";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/emptyState";
import { SearchInput } from "@/components/ui/searchInput";
import { Sheet } from "@/components/ui/sheet";
import { SheetList } from "@/components/ui/sheetList";
import { Text } from "@/components/ui/text";
import type { WearSlot } from "@/domain/model/wear";
import {
  buildCombinationSlots,
  type CombinationUsage,
  listCombinationUsages,
  searchCombinations,
} from "@/domain/queries/combinations";
import { useDiary } from "@/store/hooks";

interface CombinationPickerProps {
  usages: readonly CombinationUsage[];
  onPick: (usage: CombinationUsage) => void;
}

const CombinationPicker = ({ usages, onPick }: CombinationPickerProps): ReactNode => {
  const [query, setQuery] = useState("");
  return (
    <>
      <View className="px-5 pb-2">
        <SearchInput placeholder="Search combinations" query={query} onChange={setQuery} />
      </View>
      <SheetList
        data={searchCombinations(usages, query)}
        keyExtractor={(usage) => usage.combination.id}
        renderItem={({ item }) => <CombinationRow usage={item} onPress={() => onPick(item)} />}
        ListEmptyComponent={
          <Text tone="muted" className="px-6 py-8 text-center">
            No combination matches “{query.trim()}”.
          </Text>
        }
      />
    </>
  );
};

interface CombinationPickerSheetProps {
  onApply: (slots: WearSlot[]) => void;
  onClose: () => void;
}

export const CombinationPickerSheet = ({
  onApply,
  onClose,
}: CombinationPickerSheetProps): ReactNode => {
  const usages = listCombinationUsages(useDiary());

  const applyCombination = (usage: CombinationUsage): void => {
    onClose();
    onApply(buildCombinationSlots(usage));
  };

  return (
    <Sheet
      title="Saved combinations"
      height={usages.length === 0 ? "fit" : "tall"}
      onClose={onClose}
    >
      {usages.length === 0 ? (
        <View className="px-5">
          <EmptyState
            artwork={<Illustration name="layering" />}
            title={NO_COMBINATIONS_TITLE}
            message={NO_COMBINATIONS_MESSAGE}
          >
            <Button label="Back to the wear" onPress={onClose} />
          </EmptyState>
        </View>
      ) : (
        <CombinationPicker usages={usages} onPick={applyCombination} />
      )}
    </Sheet>
  );
};
