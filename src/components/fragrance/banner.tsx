import type { ReactNode } from "react";
import { View } from "react-native";

import type { Fragrance } from "@/domain/model/fragrance";
import { mergeClassNames } from "@/lib/classNames";

import { FragranceArtwork } from "./fragranceArtwork";
import { TintGradient } from "./tintGradient";

const BOTTLE_HEIGHT = 108;
const PHOTO_STYLE = { width: "100%", aspectRatio: 1, borderRadius: 14 } as const;

interface BannerProps {
  fragrances: readonly Fragrance[];
  className?: string;
}

/** The fragrances of a wear or a combination, side by side on a blend of their colors. */
export const Banner = ({ fragrances, className }: BannerProps): ReactNode => (
  <View
    className={mergeClassNames(
      "h-34 flex-row items-center justify-center gap-2.5 overflow-hidden px-4",
      className,
    )}
  >
    <TintGradient colors={fragrances.map((fragrance) => fragrance.color)} />
    {fragrances.map((fragrance) => (
      <View
        key={fragrance.id}
        className={mergeClassNames(
          "flex-1 items-center",
          fragrance.photoUri === null ? "max-w-19" : "max-w-25",
        )}
      >
        <FragranceArtwork
          fragrance={fragrance}
          bottleHeight={BOTTLE_HEIGHT}
          photoStyle={PHOTO_STYLE}
        />
      </View>
    ))}
  </View>
);
