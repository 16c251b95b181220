import type { Settings } from "@/domain/model/settings";

import type { ActionContext } from "./actionContext";

export interface SettingsActions {
  updateSettings: (changes: Partial<Settings>) => void;
}

export const createSettingsActions = ({
  getDiary,
  commitChanges,
}: ActionContext): SettingsActions => ({
  updateSettings: (changes) => commitChanges({ settings: { ...getDiary().settings, ...changes } }),
});
