import { type ReactNode, useState } from "react";

import { PromptDialog } from "@/components/form/promptDialog";
import { attemptWrite } from "@/components/ui/actionFailure";
import { ConfirmDialog } from "@/components/ui/confirmDialog";
import { IconButton } from "@/components/ui/iconButton";
import { type MenuItem, MenuSheet } from "@/components/ui/menuSheet";
import { type Combination, combinationSchema } from "@/domain/model/combination";
import { useDiaryActions } from "@/store/hooks";

interface CombinationMenuProps {
  combination: Combination;
  /** Shown above Rename and Delete. */
  leadingItems?: readonly MenuItem[];
}

/** The options button of a combination, with its menu and dialogs. */
export const CombinationMenu = ({ combination, leadingItems }: CombinationMenuProps): ReactNode => {
  const { renameCombination, deleteCombination } = useDiaryActions();
  const [overlay, setOverlay] = useState<"menu" | "rename" | "delete" | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${combination.name}`}
        tone="muted"
        onPress={() => setOverlay("menu")}
      />
      {overlay === "menu" && (
        <MenuSheet
          title={combination.name}
          items={[
            ...(leadingItems ?? []),
            { icon: "pencil-outline", label: "Rename", onPress: () => setOverlay("rename") },
            {
              icon: "trash-outline",
              label: "Delete",
              tone: "destructive",
              onPress: () => setOverlay("delete"),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === "rename" && (
        <PromptDialog
          title="Rename combination"
          label="Combination name"
          initialText={combination.name}
          inputProps={{ autoCapitalize: "words" }}
          schema={combinationSchema.shape.name}
          submitLabel="Rename"
          onSubmit={(name) => renameCombination(combination.id, name)}
          onClose={closeOverlay}
        />
      )}
      {overlay === "delete" && (
        <ConfirmDialog
          title={`Delete ${combination.name}?`}
          message="Its wears stay in your diary."
          confirmLabel="Delete"
          onConfirm={() => attemptWrite(() => deleteCombination(combination.id))}
          onClose={closeOverlay}
        />
      )}
    </>
  );
};
