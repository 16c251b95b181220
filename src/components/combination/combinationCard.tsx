import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/fragrance/banner";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { CombinationUsage } from "@/domain/queries/combinations";
import { formatAverageRating, getAverageRating } from "@/domain/queries/ratings";

import { describeCombination, formatTimesWorn, getCombinationSubtitle } from "./combinationLabels";

interface CombinationCardProps extends PropsWithChildren {
  usage: CombinationUsage;
  onPress: () => void;
}

/** `children` is a button shown beside the name. */
export const CombinationCard = ({ usage, onPress, children }: CombinationCardProps): ReactNode => {
  const averageRating = getAverageRating(usage.wears, "overall");
  const ratingLabel = averageRating === null ? undefined : formatAverageRating(averageRating);
  return (
    <Card>
      <Touchable
        aria-label={describeCombination(usage)}
        aria-valuetext={ratingLabel && `Rated ${ratingLabel}`}
        onPress={onPress}
      >
        <Banner fragrances={usage.fragrances} />
        <View className="p-4 pt-3.5">
          <Text variant="title" className="pr-9">
            {usage.combination.name}
          </Text>
          <Text variant="detail" tone="muted">
            {getCombinationSubtitle(usage)}
          </Text>
          <View className="flex-row items-center gap-1 pt-2.5">
            <Text variant="detail" className="font-sans-semibold flex-1">
              {formatTimesWorn(usage.wears.length)}
            </Text>
            {ratingLabel !== undefined && (
              <>
                <Icon name="star" size={14} tone="rating" />
                <Text variant="detail" className="font-sans-semibold">
                  {ratingLabel}
                </Text>
              </>
            )}
          </View>
        </View>
      </Touchable>
      {/* A sibling of the card's button, because screen readers cannot reach a nested one. */}
      <View className="absolute top-36 right-1.5">{children}</View>
    </Card>
  );
};
