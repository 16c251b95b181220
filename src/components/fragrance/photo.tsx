import { Image, type ImageStyle } from "expo-image";
import { type ReactNode, useState } from "react";

import type { PhotoSelection } from "@/store/actions/fragranceActions";
import { useDiaryActions } from "@/store/hooks";

interface PhotoProps {
  photo: PhotoSelection;
  fragranceName: string;
  style: ImageStyle;
  /** Rendered when there is no photo or its file does not load. */
  fallback: ReactNode;
}

export const Photo = ({ photo, fragranceName, style, fallback }: PhotoProps): ReactNode => {
  const imageUri = useDiaryActions().getImageUri(photo);
  // The URI is stored, not a flag, because a list recycles this component for other photos.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (imageUri === null || imageUri === failedUri) {
    return fallback;
  }
  return (
    <Image
      accessibilityLabel={`Photo of ${fragranceName}`}
      accessibilityIgnoresInvertColors
      source={{ uri: imageUri }}
      recyclingKey={imageUri}
      // A disk cache would keep a second copy after the photo is deleted.
      cachePolicy="memory"
      style={style}
      onError={() => setFailedUri(imageUri)}
    />
  );
};
