import { CsvFileError } from "@/csv/csvFileError";
import type { CsvTable } from "@/csv/csvTable";
import type { PlannedFragrance } from "@/csv/importPlan";
import { readCsvFile } from "@/csv/readCsvFile";
import { buildNewFragrance } from "@/domain/changes/fragranceChanges";
import { runCleanup } from "@/lib/cleanup";

import type { ActionContext } from "./actionContext";

export interface ParsedCsvFile {
  status: "parsed";
  fileName: string;
  table: CsvTable;
}

export interface RejectedCsvFile {
  status: "rejected";
  fileName: string;
  /** Names the cause and the fix for the user. */
  reason: string;
}

export interface CsvImportActions {
  /** Picks and reads a file without changing the diary. Resolves to null on cancel. */
  pickCsvFile: () => Promise<ParsedCsvFile | RejectedCsvFile | null>;
  importFragrances: (plannedFragrances: readonly PlannedFragrance[]) => void;
}

export const createCsvImportActions = ({
  services,
  createChangeContext,
  commitChanges,
}: ActionContext): CsvImportActions => ({
  pickCsvFile: async () => {
    const pickedFile = await services.documents.pickDocument();
    if (pickedFile === null) {
      return null;
    }
    const fileName = pickedFile.name;
    try {
      return { status: "parsed", fileName, table: await readCsvFile(services.files, pickedFile) };
    } catch (error) {
      if (error instanceof CsvFileError) {
        return { status: "rejected", fileName, reason: error.userMessage };
      }
      throw error;
    } finally {
      runCleanup(() => services.files.deleteFile(pickedFile.uri));
    }
  },

  importFragrances: (plannedFragrances) => {
    const { timestamp, generateId } = createChangeContext();
    const upsertedFragrances = plannedFragrances.map(({ details, isArchived }) => ({
      ...buildNewFragrance(generateId(), details, timestamp),
      archivedAt: isArchived ? timestamp : null,
    }));
    commitChanges({ upsertedFragrances });
  },
});
