import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import type { BackupRejection } from "@/store/actions/backupActions";

const describeRejection = (rejection: BackupRejection): { title: string; message: string } => {
  switch (rejection.status) {
    case "malformed":
      return {
        title: "Backup file not recognised",
        message: "Choose a complete .zip file made with “Export backup”.",
      };
    case "extractionFailed":
      return {
        title: "Couldn't unpack this backup",
        message: "Free some storage and try again. If it still fails, the file may be damaged.",
      };
    case "newerVersion":
      return {
        title: "Update Linger to import this backup",
        message: "It was made by a newer version of the app.",
      };
    case "tooLarge":
      return {
        title: "This backup is too large",
        message: `The limit is ${rejection.limitDescription}.`,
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
  const { title, message } = describeRejection(rejection);
  return (
    <Dialog title={title} message={`${message} Nothing was changed.`} onClose={onClose}>
      <Button label="OK" onPress={onClose} />
    </Dialog>
  );
};
