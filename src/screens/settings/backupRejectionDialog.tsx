import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import type { BackupRejection } from "@/store/actions/backupActions";

const describeRejection = (rejection: BackupRejection): { title: string; advice: string } => {
  switch (rejection.status) {
    case "malformed":
      return {
        title: "Backup file not recognised",
        advice: "Choose a complete .zip file made with “Export backup”.",
      };
    case "newerVersion":
      return {
        title: "Update Linger to import this backup",
        advice: "It was made by a newer version of the app.",
      };
    case "tooLarge":
      return {
        title: "This backup is too large",
        advice: `The limit is ${rejection.limitDescription}.`,
      };
  }
};

interface BackupRejectionDialogProps {
  rejection: BackupRejection;
  onClose: () => void;
}

export const BackupRejectionDialog = ({
  rejection,
  onClose,
}: BackupRejectionDialogProps): ReactNode => {
  const { title, advice } = describeRejection(rejection);
  return (
    <Dialog title={title} message={`${advice} Nothing was changed.`} onClose={onClose}>
      <Button label="OK" onPress={onClose} />
    </Dialog>
  );
};
