import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { Notice } from "@/components/ui/notice";
import { showToast } from "@/components/ui/toast";
import { formatCount } from "@/lib/numberFormat";
import type { BackupPickResult, StagedBackup } from "@/store/actions/backupActions";
import { useDiary, useDiaryActions } from "@/store/hooks";

import { BackupRejectionDialog } from "./backupRejectionDialog";
import { DiaryCounts } from "./diaryCounts";
import { SettingsRow, type SettingsTaskProps } from "./settingsRow";

const FAILURE_MESSAGE = "Couldn't import the backup. Nothing was changed.";

interface ReplaceDialogProps {
  backup: StagedBackup;
  onConfirm: () => void;
  onCancel: () => void;
}

const ReplaceDialog = ({ backup, onConfirm, onCancel }: ReplaceDialogProps): ReactNode => {
  const diary = useDiary();
  return (
    <Dialog
      title="Replace all data?"
      message="The backup takes the place of everything on this phone. This can't be undone."
      onClose={onCancel}
    >
      <DiaryCounts label="In the backup" diary={backup.diary} />
      <DiaryCounts label="On this phone" diary={diary} />
      {backup.missingPhotoCount > 0 && (
        <Notice
          icon="image-outline"
          message={`The file is missing ${formatCount(backup.missingPhotoCount, "photo")}. Everything else will be imported.`}
        />
      )}
      <Button label="Replace" variant="destructive" onPress={onConfirm} />
      <Button label="Cancel" variant="outline" onPress={onCancel} />
    </Dialog>
  );
};

export const ImportBackupRow = ({ task }: SettingsTaskProps): ReactNode => {
  const { pickBackup, restoreBackup, discardBackup } = useDiaryActions();
  const [pickResult, setPickResult] = useState<BackupPickResult | null>(null);

  const startPicking = (): void =>
    task.startTask("importBackup", FAILURE_MESSAGE, async () => setPickResult(await pickBackup()));

  const startRestoring = (backup: StagedBackup): void => {
    setPickResult(null);
    task.startTask("importBackup", FAILURE_MESSAGE, async () => {
      await restoreBackup(backup);
      showToast({ message: "Backup imported" });
    });
  };

  const cancelImport = (backup: StagedBackup): void => {
    setPickResult(null);
    discardBackup(backup);
  };

  return (
    <>
      <SettingsRow
        task={task}
        taskName="importBackup"
        icon="download-outline"
        label="Import backup"
        description="Replaces everything on this phone"
        onPress={startPicking}
      />
      {pickResult?.status === "staged" && (
        <ReplaceDialog
          backup={pickResult.backup}
          onConfirm={() => startRestoring(pickResult.backup)}
          onCancel={() => cancelImport(pickResult.backup)}
        />
      )}
      {pickResult && pickResult.status !== "staged" && (
        <BackupRejectionDialog rejection={pickResult} onClose={() => setPickResult(null)} />
      )}
    </>
  );
};
