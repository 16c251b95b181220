import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";

import { Thumbnail } from "@/components/fragrance/thumbnail";
import { attemptWrite } from "@/components/ui/actionFailure";
import { ChipScroller } from "@/components/ui/chip";
import { playLightHaptic } from "@/components/ui/haptics";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { hideToast, showUndoToast } from "@/components/ui/toast";
import { Touchable } from "@/components/ui/touchable";
import { buildDefaultWearDetails } from "@/domain/input/wearInput";
import {
  listRecentFragranceSets,
  type RecentFragranceSet,
} from "@/domain/queries/recentFragranceSets";
import type { LocalDate } from "@/lib/localDate";
import { useDiary, useDiaryActions } from "@/store/hooks";

import { useDoubleTapDetector } from "./useDoubleTapDetector";

export const WearAgainSection = ({ today }: { today: LocalDate }): ReactNode => {
  const navigation = useNavigation();
  const diary = useDiary();
  const { createWear, deleteWear } = useDiaryActions();
  const isDoubleTap = useDoubleTapDetector();
  const recentSets = listRecentFragranceSets(diary, today);

  // Undo is offered only while the new wear is in view.
  useEffect(() => navigation.addListener("blur", hideToast), [navigation]);

  const logFragranceSet = ({ label, slots }: RecentFragranceSet): void => {
    const wear = createWear({ ...buildDefaultWearDetails(today), slots });
    playLightHaptic();
    showUndoToast({
      message: `Logged ${label}`,
      onUndo: () => attemptWrite(() => deleteWear(wear.id)),
    });
  };

  const handlePress = (recentSet: RecentFragranceSet): void => {
    // The next set moves under the finger, so the second press of a double tap would log it.
    if (!isDoubleTap()) {
      attemptWrite(() => logFragranceSet(recentSet));
    }
  };

  if (recentSets.length === 0) {
    return (
      <Section title="Wear again">
        <Notice
          icon="repeat"
          message="What you wear appears here from the next day, to log again in one tap."
        />
      </Section>
    );
  }
  return (
    <Section title="Wear again" hint="Tap to log">
      <ChipScroller>
        {recentSets.map((recentSet) => (
          <Touchable
            key={recentSet.setKey}
            aria-label={`Wear ${recentSet.label} again`}
            className="border-border bg-card flex-row items-center gap-2.5 rounded-2xl border p-1 pr-3.5"
            onPress={() => handlePress(recentSet)}
          >
            <Thumbnail fragrances={recentSet.fragrances} size={40} />
            <Text variant="label" numberOfLines={1} className="max-w-50">
              {recentSet.label}
            </Text>
          </Touchable>
        ))}
      </ChipScroller>
    </Section>
  );
};
