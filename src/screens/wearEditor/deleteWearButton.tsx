import { type ReactNode, useState } from "react";

import { attemptWrite } from "@/components/ui/actionFailure";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirmDialog";
import { showToast } from "@/components/ui/toast";
import { useDiaryActions } from "@/store/hooks";

export const DeleteWearButton = ({ wearId }: { wearId: string }): ReactNode => {
  const { deleteWear } = useDiaryActions();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = (): void =>
    attemptWrite(() => {
      deleteWear(wearId);
      showToast({ message: "Wear deleted" });
    });

  return (
    <>
      <Button
        icon="trash-outline"
        label="Delete wear"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this wear?"
          message="Its ratings and note go with it. This can't be undone."
          confirmLabel="Delete"
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
