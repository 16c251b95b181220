import { type ReactNode, useState } from "react";

import { DeletedRecordExit } from "@/components/deletedRecordExit";
import { buildDefaultWearDetails, toWearDetails } from "@/domain/input/wearInput";
import { findById } from "@/domain/queries/indexedDiary";
import type { StackScreenProps } from "@/navigation/routes";
import { useDiary } from "@/store/hooks";
import { useToday } from "@/store/useToday";

import { WearForm } from "./wearForm";

export const WearEditorScreen = ({ route }: StackScreenProps<"WearEditor">): ReactNode => {
  const { wearId, prefill } = route.params ?? {};
  const { wears } = useDiary();
  const today = useToday();
  const wear = wearId === undefined ? undefined : findById(wears, wearId);
  // Computed once, so that the date is kept when midnight passes while the editor is open.
  const [initialDetails] = useState(() =>
    wear ? toWearDetails(wear) : { ...buildDefaultWearDetails(today), ...prefill },
  );

  if (wearId !== undefined && wear === undefined) {
    return <DeletedRecordExit />;
  }
  return <WearForm wearId={wearId} initialDetails={initialDetails} today={today} />;
};
