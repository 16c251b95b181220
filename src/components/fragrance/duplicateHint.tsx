import { type ReactNode, useState } from "react";

import { Notice } from "@/components/ui/notice";
import { FORM_LABELS } from "@/domain/model/fragrance";
import { findDuplicateFragrance } from "@/domain/queries/fragranceHints";
import { useDiary } from "@/store/hooks";

interface DuplicateHintProps {
  name: string;
  house: string;
  /** The fragrance being edited. */
  fragranceId?: string;
}

export const DuplicateHint = ({ name, house, fragranceId }: DuplicateHintProps): ReactNode => {
  // A snapshot, so that the saved fragrance does not match itself during the exit transition.
  const [fragrances] = useState(useDiary().fragrances);
  const duplicate = findDuplicateFragrance(fragrances, { name, house }, fragranceId);
  if (duplicate === undefined) {
    return null;
  }
  const formLabel = FORM_LABELS[duplicate.form].toLowerCase();
  return (
    <Notice
      icon="information-circle-outline"
      message={`${duplicate.name} is already in your collection as a ${formLabel}. You can keep both.`}
    />
  );
};
