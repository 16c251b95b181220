import type { ReactNode } from "react";

import { attemptWrite } from "@/components/ui/actionFailure";
import { Button } from "@/components/ui/button";
import { playLightHaptic } from "@/components/ui/haptics";
import { Notice } from "@/components/ui/notice";
import { showToast } from "@/components/ui/toast";
import { type Fragrance, isArchived } from "@/domain/model/fragrance";
import { MAX_RATING, type Wear } from "@/domain/model/wear";
import { formatAverageRating, getAverageRating } from "@/domain/queries/ratings";
import { formatCount } from "@/lib/numberFormat";
import { useDiaryActions } from "@/store/hooks";

const describeTrials = (wears: readonly Wear[]): string => {
  if (wears.length === 0) {
    return "You haven't tried this one yet. Log a wear when you do.";
  }
  const average = getAverageRating(wears, "overall");
  const ratingLabel =
    average === null
      ? "not rated yet"
      : `rated ${formatAverageRating(average)} of ${MAX_RATING} overall`;
  return `Tried ${formatCount(wears.length, "time")}, ${ratingLabel}.`;
};

interface StatusNoticeProps {
  fragrance: Fragrance;
  wears: readonly Wear[];
}

/** Explains an archived or To Test fragrance, and offers its next step. */
export const StatusNotice = ({ fragrance, wears }: StatusNoticeProps): ReactNode => {
  const { markAsOwned, restoreFragrance } = useDiaryActions();

  const handleMarkAsOwned = (): void =>
    attemptWrite(() => {
      markAsOwned(fragrance.id);
      playLightHaptic();
      showToast({ message: "Moved to Owned" });
    });

  if (isArchived(fragrance)) {
    return (
      <Notice
        icon="archive-outline"
        message="This fragrance is archived. Its wears stay in your diary, and you can find it under All."
      >
        <Button
          label="Restore"
          variant="outline"
          className="bg-card"
          onPress={() => attemptWrite(() => restoreFragrance(fragrance.id))}
        />
      </Notice>
    );
  }
  if (fragrance.status === "to_test") {
    return (
      <Notice icon="flask-outline" message={describeTrials(wears)}>
        <Button
          icon="checkmark"
          label="Mark as owned"
          variant="outline"
          className="bg-card"
          onPress={handleMarkAsOwned}
        />
      </Notice>
    );
  }
  return null;
};
