import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Icon } from "@/components/ui/icon";
import { MenuRow, type MenuRowProps } from "@/components/ui/menuRow";
import { useThemeColor } from "@/components/ui/theme";
import type { ExclusiveTask } from "@/components/ui/useExclusiveTask";

export type SettingsTaskName = "exportBackup" | "importBackup" | "exportCsv" | "deleteAll";

export interface SettingsTaskProps {
  task: ExclusiveTask<SettingsTaskName>;
}

interface SettingsRowProps extends MenuRowProps, SettingsTaskProps {
  /** The task that this row starts, if any. */
  taskName?: SettingsTaskName;
}

/** A row that is disabled while any task runs, and shows a spinner while its own does. */
export const SettingsRow = ({ task, taskName, ...rowProps }: SettingsRowProps): ReactNode => {
  const spinnerColor = useThemeColor("foreground");
  const isBusy = task.runningTaskName === taskName;
  return (
    <MenuRow
      {...rowProps}
      disabled={task.runningTaskName !== null}
      className={isBusy ? "opacity-100" : undefined}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-label="Working" color={spinnerColor} />
        ) : (
          <Icon name="chevron-forward" size={18} tone="inactive" />
        )
      }
    />
  );
};
