import { writeBackupFile } from "@/backup/exportBackup";
import { type CsvExportKind, writeCsvFile } from "@/csv/exportCsv";
import { toLocalDate } from "@/lib/localDate";
import type { ExportedFile } from "@/services/appServices";

import type { ActionContext } from "./actionContext";

export type ExportKind = "backup" | CsvExportKind;

export interface ExportActions {
  shareExport: (kind: ExportKind) => Promise<void>;
  /** Saves to a directory that the user picks. Resolves to false on cancel. */
  saveExport: (kind: ExportKind) => Promise<boolean>;
}

export const createExportActions = ({ services, getDiary }: ActionContext): ExportActions => {
  const writeExportFile = async (kind: ExportKind): Promise<ExportedFile> => {
    const today = toLocalDate(new Date());
    return kind === "backup"
      ? writeBackupFile(services, getDiary(), today)
      : writeCsvFile(services, getDiary(), kind, today);
  };

  return {
    shareExport: async (kind) => services.documents.shareFile(await writeExportFile(kind)),
    saveExport: async (kind) => services.documents.saveFile(await writeExportFile(kind)),
  };
};
