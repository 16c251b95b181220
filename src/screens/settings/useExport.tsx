import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { MenuSheet } from "@/components/ui/menuSheet";
import { showToast } from "@/components/ui/toast";
import type { ExportKind } from "@/store/actions/exportActions";
import { useDiaryActions } from "@/store/hooks";

import type { SettingsTaskName, SettingsTaskProps } from "./settingsRow";

const FAILURE_MESSAGE = "Couldn't export. Check your phone's storage and try again.";

interface ExportFlow {
  startExport: (kind: ExportKind) => void;
  /** The caller renders this. */
  destinationSheet: ReactNode;
}

export const useExport = (
  task: SettingsTaskProps["task"],
  taskName: SettingsTaskName,
): ExportFlow => {
  const { shareExport, saveExport } = useDiaryActions();
  const [pendingKind, setPendingKind] = useState<ExportKind | null>(null);

  // No confirmation follows, because the share sheet does not report whether the file was sent.
  const startSharing = (kind: ExportKind): void =>
    task.startTask(taskName, FAILURE_MESSAGE, () => shareExport(kind));

  const startSaving = (kind: ExportKind): void =>
    task.startTask(taskName, FAILURE_MESSAGE, async () => {
      if (await saveExport(kind)) {
        showToast({ message: "Saved to your device" });
      }
    });

  return {
    // Android's share sheet may have no target that saves a file.
    startExport: Platform.OS === "android" ? setPendingKind : startSharing,
    destinationSheet: pendingKind !== null && (
      <MenuSheet
        title="Where to?"
        items={[
          {
            icon: "download-outline",
            label: "Save to device",
            description: "Choose a folder on this phone",
            onPress: () => startSaving(pendingKind),
          },
          {
            icon: "share-social-outline",
            label: "Share",
            description: "Send it with another app",
            onPress: () => startSharing(pendingKind),
          },
        ]}
        onClose={() => setPendingKind(null)}
      />
    ),
  };
};
