import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Fragrance } from "@/domain/model/fragrance";

import { FragranceArtwork } from "./fragranceArtwork";
import { getTintColor } from "./palette";

/** A bottle's height as a fraction of the thumbnail, for one, two and three fragrances. */
const BOTTLE_SCALES = [0.78, 0.62, 0.46];

interface ThumbnailProps {
  fragrances: readonly Fragrance[];
  size: number;
}

/** A square tile divided into one column per fragrance. */
export const Thumbnail = ({ fragrances, size }: ThumbnailProps): ReactNode => {
  const bottleHeight = size * (BOTTLE_SCALES[fragrances.length - 1] ?? 0);
  return (
    <View className="flex-row overflow-hidden rounded-lg" style={{ width: size, height: size }}>
      {/* Keyed by index so that a recycled row updates its views instead of mounting new ones. */}
      {fragrances.map((fragrance, index) => (
        <View
          key={index}
          className="flex-1 items-center justify-center"
          style={{ backgroundColor: getTintColor(fragrance.color) }}
        >
          <FragranceArtwork
            fragrance={fragrance}
            bottleHeight={bottleHeight}
            photoStyle={StyleSheet.absoluteFill}
          />
        </View>
      ))}
    </View>
  );
};
