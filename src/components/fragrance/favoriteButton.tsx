import type { ReactNode } from "react";

import { attemptWrite } from "@/components/ui/actionFailure";
import { ToggleIcon } from "@/components/ui/toggleIcon";
import type { Fragrance } from "@/domain/model/fragrance";
import { useDiaryActions } from "@/store/hooks";

interface HeartToggleProps {
  label: string;
  isFavorite: boolean;
  onPress: () => void;
}

export const HeartToggle = ({ label, isFavorite, onPress }: HeartToggleProps): ReactNode => (
  <ToggleIcon
    role="checkbox"
    label={label}
    isChecked={isFavorite}
    icon={isFavorite ? "heart" : "heart-outline"}
    tone={isFavorite ? "favorite" : "inactive"}
    size={23}
    onPress={onPress}
  />
);

/** A heart that saves at once. */
export const FavoriteButton = ({ fragrance }: { fragrance: Fragrance }): ReactNode => {
  const { toggleFavorite } = useDiaryActions();
  return (
    <HeartToggle
      label={`Favorite ${fragrance.name}`}
      isFavorite={fragrance.favorite}
      onPress={() => attemptWrite(() => toggleFavorite(fragrance.id))}
    />
  );
};
