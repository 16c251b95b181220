import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useSelector } from "@tanstack/react-store";
import { type ReactNode, useState } from "react";

import { ConfirmDialog } from "@/components/ui/confirmDialog";

import { useFormContext } from "./formContexts";

/** Asks before Cancel, a swipe or Android's Back button discards a changed form. */
export const DiscardGuard = ({ hasSaved }: { hasSaved: () => boolean }): ReactNode => {
  const navigation = useNavigation();
  const hasChanges = useSelector(useFormContext().store, (state) => !state.isDefaultValue);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // Unlike a beforeRemove listener, this also blocks the iOS swipe. Dispatching the same action
  // again bypasses it.
  usePreventRemove(hasChanges, ({ data }) => {
    if (hasSaved()) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return (
    blockedAction && (
      <ConfirmDialog
        title="Discard changes?"
        message="What you entered here hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};
