import type { ImageStyle } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Fragrance } from "@/domain/model/fragrance";
import { toPhotoSelection } from "@/store/actions/fragranceActions";

import { Bottle, getBottleAppearance } from "./bottle";
import { Photo } from "./photo";

interface FragranceArtworkProps {
  fragrance: Fragrance;
  bottleHeight: number;
  photoStyle: ImageStyle;
}

/** The photo of `fragrance`, or else its bottle drawing. */
export const FragranceArtwork = ({
  fragrance,
  bottleHeight,
  photoStyle,
}: FragranceArtworkProps): ReactNode => (
  <Photo
    photo={toPhotoSelection(fragrance.photoUri)}
    fragranceName={fragrance.name}
    style={photoStyle}
    fallback={
      <View>
        <Bottle {...getBottleAppearance(fragrance)} height={bottleHeight} />
      </View>
    }
  />
);
