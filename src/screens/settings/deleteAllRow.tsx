import { type ReactNode, useState } from "react";

import { ConfirmDialog } from "@/components/ui/confirmDialog";
import { showToast } from "@/components/ui/toast";
import { useDiary, useDiaryActions } from "@/store/hooks";

import { DiaryCounts } from "./diaryCounts";
import { SettingsRow, type SettingsTaskProps } from "./settingsRow";

export const DeleteAllRow = ({ task }: SettingsTaskProps): ReactNode => {
  const diary = useDiary();
  const { deleteAllData } = useDiaryActions();
  const [isConfirming, setIsConfirming] = useState(false);

  const startDeleting = (): void =>
    task.startTask("deleteAll", "Couldn't delete your data. Nothing was changed.", async () => {
      await deleteAllData();
      showToast({ message: "All data deleted" });
    });

  return (
    <>
      <SettingsRow
        task={task}
        taskName="deleteAll"
        icon="trash-outline"
        label="Delete all data"
        tone="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete all data?"
          message="Your diary and settings will be erased. This can't be undone, so export a backup first if you may want them again."
          confirmLabel="Delete everything"
          onConfirm={startDeleting}
          onClose={() => setIsConfirming(false)}
        >
          <DiaryCounts label="On this phone" diary={diary} />
        </ConfirmDialog>
      )}
    </>
  );
};
