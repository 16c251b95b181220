import type { ReactNode } from "react";
import { View } from "react-native";

import { MAX_RATING, RATING_VALUES } from "@/domain/model/wear";

import { Icon, type IconName } from "./icon";
import type { Tone } from "./text";
import { ToggleIcon } from "./toggleIcon";

export const describeRating = (rating: number | null): string =>
  rating === null ? "not rated" : `${rating} of ${MAX_RATING} stars`;

const getStarAppearance = (
  starValue: number,
  rating: number | null,
): { icon: IconName; tone: Tone } =>
  starValue <= (rating ?? 0)
    ? { icon: "star", tone: "rating" }
    : { icon: "star-outline", tone: "inactive" };

interface StarInputProps {
  label: string;
  rating: number | null;
  /** Receives null when the selected star is pressed again. */
  onChange: (rating: number | null) => void;
}

export const StarInput = ({ label, rating, onChange }: StarInputProps): ReactNode => (
  <View role="radiogroup" aria-label={label} className="flex-row">
    {RATING_VALUES.map((starValue) => (
      <ToggleIcon
        key={starValue}
        role="radio"
        label={`${label}, ${describeRating(starValue)}`}
        isChecked={starValue === rating}
        size={26}
        {...getStarAppearance(starValue, rating)}
        onPress={() => onChange(starValue === rating ? null : starValue)}
      />
    ))}
  </View>
);

/** A read-only rating. The row around it supplies the accessibility label. */
export const Stars = ({ rating }: { rating: number }): ReactNode => (
  <View className="flex-row">
    {RATING_VALUES.map((starValue) => {
      const { icon, tone } = getStarAppearance(starValue, rating);
      return <Icon key={starValue} name={icon} size={14} tone={tone} />;
    })}
  </View>
);
