import { usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LabeledField } from "@/components/form/labeledField";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { showToast } from "@/components/ui/toast";
import { useExclusiveTask } from "@/components/ui/useExclusiveTask";
import type { StackScreenProps } from "@/navigation/routes";

import { AppInfo } from "./appInfo";
import { DeleteAllRow } from "./deleteAllRow";
import { ExportBackupRow, ExportCsvRow } from "./exportRows";
import { ImportBackupRow } from "./importBackupRow";
import { CurrencyRow, StaleDaysRow } from "./preferenceRows";
import { SettingsRow, type SettingsTaskName } from "./settingsRow";

export const SettingsScreen = ({ navigation }: StackScreenProps<"Settings">): ReactNode => {
  const insets = useSafeAreaInsets();
  const task = useExclusiveTask<SettingsTaskName>();

  // An edit made on another screen would be lost when the import replaces the diary.
  usePreventRemove(task.runningTaskName === "importBackup", () =>
    showToast({ message: "Wait for the import to finish.", isError: true }),
  );

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-6 px-5 pt-2 pb-6" style={{ marginBottom: insets.bottom }}>
        <LabeledField label="Diary">
          <Card>
            <CurrencyRow task={task} />
            <Divider />
            <StaleDaysRow task={task} />
          </Card>
        </LabeledField>
        <LabeledField label="Backup">
          <Card>
            <ExportBackupRow task={task} />
            <Divider />
            <ImportBackupRow task={task} />
          </Card>
        </LabeledField>
        <LabeledField label="Spreadsheets">
          <Card>
            <SettingsRow
              task={task}
              icon="document-text-outline"
              label="Import from CSV"
              description="Adds fragrances to your collection"
              onPress={() => navigation.navigate("CsvImport")}
            />
            <Divider />
            <ExportCsvRow task={task} />
          </Card>
        </LabeledField>
        <Card>
          <DeleteAllRow task={task} />
        </Card>
        <AppInfo />
      </View>
    </ScrollView>
  );
};
