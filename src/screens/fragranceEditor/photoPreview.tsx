import { shallow, useSelector } from "@tanstack/react-store";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Bottle, getBottleAppearance } from "@/components/fragrance/bottle";
import { getTintColor } from "@/components/fragrance/palette";
import { Photo } from "@/components/fragrance/photo";
import { Touchable } from "@/components/ui/touchable";
import type { PhotoSelection } from "@/store/actions/fragranceActions";

import type { FragranceEditor } from "./useFragranceEditor";

interface PhotoPreviewProps extends Pick<FragranceEditor, "form"> {
  fragranceId: string;
  photo: PhotoSelection;
  onPress: () => void;
}

/** The selected photo, or a bottle that follows the form's name, form and color. */
export const PhotoPreview = ({
  form,
  fragranceId,
  photo,
  onPress,
}: PhotoPreviewProps): ReactNode => {
  const appearance = useSelector(
    form.store,
    (state) => getBottleAppearance({ ...state.values, id: fragranceId }),
    { compare: shallow },
  );
  return (
    <Touchable
      aria-label="Photo"
      className="size-26 items-center justify-center overflow-hidden rounded-2xl"
      style={{ backgroundColor: getTintColor(appearance.color) }}
      onPress={onPress}
    >
      <Photo
        photo={photo}
        fragranceName="this fragrance"
        style={StyleSheet.absoluteFill}
        fallback={<Bottle {...appearance} height={82} />}
      />
    </Touchable>
  );
};
