import { z } from "zod";

import { combinationSchema } from "@/domain/model/combination";
import type { Diary } from "@/domain/model/diary";
import { type DiaryRecords, toDiary, toDiaryRecords } from "@/domain/model/diaryRecords";
import { fragranceSchema } from "@/domain/model/fragrance";
import { createColorAllocator } from "@/domain/model/fragranceColor";
import { listIntegrityViolations } from "@/domain/model/integrity";
import { assertSupportedSchemaVersion, SCHEMA_VERSION } from "@/domain/model/schemaVersion";
import { settingsSchema } from "@/domain/model/settings";
import { wearItemRecordSchema, wearRecordSchema } from "@/domain/model/wear";

import { BackupValidationError } from "./backupErrors";

export const DATA_FILE_NAME = "data.json";

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

const backupDataSchema = z.object({
  fragrances: z.array(fragranceSchema.partial({ color: true, archivedAt: true })),
  wears: z.array(wearRecordSchema),
  wearItems: z.array(wearItemRecordSchema),
  combinations: z.array(combinationSchema),
  settings: settingsSchema,
});

const parseJson = (text: string): unknown => {
  try {
    // trimStart also removes a byte-order mark.
    return JSON.parse(text.trimStart());
  } catch (cause) {
    throw new BackupValidationError(`${DATA_FILE_NAME} is not valid JSON`, { cause });
  }
};

const validateShape = <Output>(schema: z.ZodType<Output>, value: unknown): Output => {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new BackupValidationError(z.prettifyError(result.error));
  }
  return result.data;
};

export const serializeBackupData = (diary: Diary): string =>
  JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...toDiaryRecords(diary) });

/** Throws `BackupValidationError` or `UnsupportedSchemaVersionError`. */
export const parseBackupData = (text: string): Diary => {
  const json = parseJson(text);
  // The version is checked first, because a later version can have any other shape.
  assertSupportedSchemaVersion(validateShape(versionSchema, json).schemaVersion);

  const data = validateShape(backupDataSchema, json);
  const allocateColor = createColorAllocator(data.fragrances);
  const records: DiaryRecords = {
    ...data,
    fragrances: data.fragrances.map((fragrance) => ({
      ...fragrance,
      color: fragrance.color ?? allocateColor(),
      archivedAt: fragrance.archivedAt ?? null,
    })),
  };
  const [violation] = listIntegrityViolations(records);
  if (violation !== undefined) {
    throw new BackupValidationError(violation);
  }
  return toDiary(records);
};
