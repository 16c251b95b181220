import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsCompactLayout } from "@/components/ui/layoutSize";
import { StarInput } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { RATING_LABELS, type RatingKey } from "@/domain/model/wear";
import { mergeClassNames } from "@/lib/classNames";

interface RatingRowProps {
  ratingKey: RatingKey;
  rating: number | null;
  /** Replaces the rating's name. */
  prompt?: string;
  /** Shown below the rating's name. */
  hint?: string;
  onChange: (rating: number | null) => void;
}

/** A row of a card, with a label beside its stars or, in a compact layout, above them. */
export const RatingRow = ({
  ratingKey,
  rating,
  prompt,
  hint,
  onChange,
}: RatingRowProps): ReactNode => {
  const isCompact = useIsCompactLayout();
  const label = RATING_LABELS[ratingKey];
  return (
    <View
      className={mergeClassNames("px-1.5 py-0.5", isCompact ? "pt-3" : "flex-row items-center")}
    >
      <View className={mergeClassNames("pl-2.5", !isCompact && "flex-1 py-2")}>
        {prompt === undefined ? (
          <Text variant={ratingKey === "overall" ? "strong" : "body"}>{label}</Text>
        ) : (
          <Text variant="detail" tone="muted">
            {prompt}
          </Text>
        )}
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <StarInput label={label} rating={rating} onChange={onChange} />
    </View>
  );
};
