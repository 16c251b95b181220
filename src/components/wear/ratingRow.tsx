import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsCompactLayout } from "@/components/ui/layoutSize";
import { StarInput } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { RATING_LABELS, type RatingKey } from "@/domain/model/wear";
import { mergeClassNames } from "@/lib/classNames";

const RATING_HINTS: Record<RatingKey, string> = {
  longevity: "How long it lasted",
  projection: "How far it reached",
  sillage: "The trail it left",
  overall: "How it performed",
};

interface RatingRowProps {
  ratingKey: RatingKey;
  rating: number | null;
  /** Replaces the rating's name and hint. */
  prompt?: string;
  onChange: (rating: number | null) => void;
}

/** A row of a card, with a label beside its stars or, in a compact layout, above them. */
export const RatingRow = ({ ratingKey, rating, prompt, onChange }: RatingRowProps): ReactNode => {
  const isCompact = useIsCompactLayout();
  return (
    <View className={mergeClassNames("px-1.5 py-1", isCompact ? "pt-3" : "flex-row items-center")}>
      <View className={mergeClassNames("pl-2.5", !isCompact && "flex-1 py-1.5")}>
        {prompt === undefined ? (
          <>
            <Text variant={ratingKey === "overall" ? "strong" : "body"}>
              {RATING_LABELS[ratingKey]}
            </Text>
            <Text variant="caption" tone="muted">
              {RATING_HINTS[ratingKey]}
            </Text>
          </>
        ) : (
          <Text variant="detail" tone="muted">
            {prompt}
          </Text>
        )}
      </View>
      <StarInput label={RATING_LABELS[ratingKey]} rating={rating} onChange={onChange} />
    </View>
  );
};
