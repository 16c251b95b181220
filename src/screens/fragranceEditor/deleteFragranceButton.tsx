import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { attemptWrite } from "@/components/ui/actionFailure";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirmDialog";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { buildFragranceDeletion } from "@/domain/changes/fragranceChanges";
import { type Fragrance, isArchived } from "@/domain/model/fragrance";
import { useDiary, useDiaryActions } from "@/store/hooks";

import { listDeletionConsequences } from "./deletionMessage";

interface DeleteFragranceDialogProps {
  fragrance: Fragrance;
  onClose: () => void;
}

const DeleteFragranceDialog = ({ fragrance, onClose }: DeleteFragranceDialogProps): ReactNode => {
  const navigation = useNavigation();
  const { deleteFragrance, archiveFragrance } = useDiaryActions();
  const consequences = listDeletionConsequences(buildFragranceDeletion(useDiary(), fragrance.id));
  const canArchive = !isArchived(fragrance);

  const handleDelete = (): void =>
    attemptWrite(() => {
      deleteFragrance(fragrance.id);
      showToast({ message: "Fragrance deleted" });
    });

  const handleArchive = (): void => {
    onClose();
    attemptWrite(() => {
      archiveFragrance(fragrance.id);
      showToast({ message: "Fragrance archived" });
      navigation.goBack();
    });
  };

  return (
    <ConfirmDialog
      title={`Delete ${fragrance.name}?`}
      message={
        canArchive
          ? "This can't be undone. If it's finished or passed on, archive it to keep its history."
          : "This can't be undone."
      }
      confirmLabel="Delete"
      onConfirm={handleDelete}
      onClose={onClose}
    >
      {consequences.length > 0 && (
        <View className="bg-muted mb-2 gap-2 rounded-xl p-3.5">
          {consequences.map((consequence) => (
            <View key={consequence} className="flex-row items-center gap-2">
              <Icon name="remove-circle-outline" size={18} tone="destructive" />
              <Text variant="label" className="flex-1">
                {consequence}
              </Text>
            </View>
          ))}
        </View>
      )}
      {canArchive && <Button label="Archive instead" onPress={handleArchive} />}
    </ConfirmDialog>
  );
};

export const DeleteFragranceButton = ({ fragranceId }: { fragranceId: string }): ReactNode => {
  const fragrance = useDiary().fragranceById.get(fragranceId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        icon="trash-outline"
        label="Delete fragrance"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && fragrance && (
        <DeleteFragranceDialog fragrance={fragrance} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
};
