import type { PropsWithChildren, ReactNode } from "react";

import { Button } from "./button";
import { Dialog } from "./dialog";

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms a destructive action. Confirming calls `onClose`, then `onConfirm`. */
export const ConfirmDialog = ({
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onClose,
  children,
  ...props
}: ConfirmDialogProps): ReactNode => (
  <Dialog {...props} onClose={onClose}>
    {children}
    <Button
      label={confirmLabel}
      variant="destructive"
      onPress={() => {
        onClose();
        onConfirm();
      }}
    />
    <Button label={cancelLabel} variant="outline" onPress={onClose} />
  </Dialog>
);
