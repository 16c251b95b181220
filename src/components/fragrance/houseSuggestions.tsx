import type { ReactNode } from "react";

import { Chip, ChipScroller } from "@/components/ui/chip";
import { suggestHouses } from "@/domain/queries/fragranceHints";
import { useDiary } from "@/store/hooks";

interface HouseSuggestionsProps {
  typedText: string;
  onPick: (house: string) => void;
}

export const HouseSuggestions = ({ typedText, onPick }: HouseSuggestionsProps): ReactNode => {
  const houses = suggestHouses(useDiary().fragrances, typedText);
  if (houses.length === 0) {
    return null;
  }
  return (
    <ChipScroller>
      {houses.map((house) => (
        <Chip key={house} label={house} onPress={() => onPick(house)} />
      ))}
    </ChipScroller>
  );
};
