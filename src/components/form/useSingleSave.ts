import { useRef } from "react";

import { reportFailure } from "@/components/ui/actionFailure";
import { playLightHaptic } from "@/components/ui/haptics";

interface SingleSave {
  /** Runs `save`, then `onSaved`. Later calls are ignored unless `save` fails, which shows a toast. */
  saveOnce: <Result>(
    save: () => Result | Promise<Result>,
    onSaved: (result: Result) => void,
  ) => Promise<void>;
  hasSaved: () => boolean;
}

/** Limits a form to one successful save, so that a double tap stores one record. */
export const useSingleSave = (): SingleSave => {
  // A ref, because the second press can arrive before the next render.
  const statusRef = useRef<"unsaved" | "saving" | "saved">("unsaved");

  const saveOnce: SingleSave["saveOnce"] = async (save, onSaved) => {
    if (statusRef.current !== "unsaved") {
      return;
    }
    statusRef.current = "saving";
    let result;
    try {
      result = await save();
    } catch (error) {
      statusRef.current = "unsaved";
      reportFailure(error);
      return;
    }
    statusRef.current = "saved";
    playLightHaptic();
    onSaved(result);
  };

  return { saveOnce, hasSaved: () => statusRef.current === "saved" };
};
