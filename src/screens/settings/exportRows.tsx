import { type ReactNode, useState } from "react";

import { MenuSheet } from "@/components/ui/menuSheet";

import { SettingsRow, type SettingsTaskProps } from "./settingsRow";
import { useExport } from "./useExport";

export const ExportBackupRow = ({ task }: SettingsTaskProps): ReactNode => {
  const { startExport, destinationSheet } = useExport(task, "exportBackup");
  return (
    <>
      <SettingsRow
        task={task}
        taskName="exportBackup"
        icon="share-outline"
        label="Export backup"
        description="Your whole diary and photos in one file"
        onPress={() => startExport("backup")}
      />
      {destinationSheet}
    </>
  );
};

export const ExportCsvRow = ({ task }: SettingsTaskProps): ReactNode => {
  const { startExport, destinationSheet } = useExport(task, "exportCsv");
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  return (
    <>
      <SettingsRow
        task={task}
        taskName="exportCsv"
        icon="grid-outline"
        label="Export as CSV"
        description="Your collection or your wears"
        onPress={() => setIsChoosingKind(true)}
      />
      {isChoosingKind && (
        <MenuSheet
          title="Export as CSV"
          items={[
            {
              icon: "grid-outline",
              label: "Collection",
              description: "With wear count, last worn and cost per wear",
              onPress: () => startExport("collection"),
            },
            {
              icon: "calendar-outline",
              label: "Wears",
              description: "One row a wear, with ratings and notes",
              onPress: () => startExport("wears"),
            },
          ]}
          onClose={() => setIsChoosingKind(false)}
        />
      )}
      {destinationSheet}
    </>
  );
};
