import type { ReactNode } from "react";
import { View } from "react-native";

import { FragranceArtwork } from "@/components/fragrance/fragranceArtwork";
import { getTintColor } from "@/components/fragrance/palette";
import { attemptWrite } from "@/components/ui/actionFailure";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { NameHeading } from "@/components/ui/nameHeading";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import {
  FORM_LABELS,
  type Fragrance,
  getConcentrationLabel,
  getStatusLabel,
  isArchived,
} from "@/domain/model/fragrance";
import { formatNumber } from "@/lib/numberFormat";
import { useDiaryActions } from "@/store/hooks";

export const HERO_HEIGHT = 210;

const PHOTO_STYLE = { width: "100%", aspectRatio: 1 } as const;

const listBadgeLabels = (fragrance: Fragrance): string[] =>
  [
    getStatusLabel(fragrance),
    getConcentrationLabel(fragrance),
    FORM_LABELS[fragrance.form],
    fragrance.sizeMl === null ? null : `${formatNumber(fragrance.sizeMl)} ml`,
  ].filter((label) => label !== null);

export const FragranceHero = ({ fragrance }: { fragrance: Fragrance }): ReactNode => {
  const { archiveFragrance } = useDiaryActions();
  return (
    <View className="-mb-2">
      <View
        className="-mx-5 mb-5 items-center"
        style={{ minHeight: HERO_HEIGHT, backgroundColor: getTintColor(fragrance.color) }}
      >
        <FragranceArtwork fragrance={fragrance} bottleHeight={192} photoStyle={PHOTO_STYLE} />
      </View>
      <Text tone="muted">{fragrance.house}</Text>
      <NameHeading name={fragrance.name} />
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <View className="shrink flex-row flex-wrap gap-1.5 py-1.5">
          {listBadgeLabels(fragrance).map((label) => (
            <Badge key={label} label={label} />
          ))}
        </View>
        {!isArchived(fragrance) && (
          <Touchable
            aria-label="Archive"
            className="flex-row items-center gap-1"
            onPress={() => attemptWrite(() => archiveFragrance(fragrance.id))}
          >
            <Icon name="archive-outline" size={16} />
            <Text variant="detail" className="font-sans-medium">
              Archive
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
};
