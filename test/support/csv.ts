import { matchColumns } from "@/csv/columnMapping";
import { detectPurchaseDateOrder, planImport } from "@/csv/importPlan";
import type { Fragrance } from "@/domain/model/fragrance";

import { TODAY } from "./builders";
import { encodeText, openTestStore } from "./fakeServices";

export const pickCsvFile = (content: string | Uint8Array) => {
  const { services, actions } = openTestStore();
  services.queueDocument(typeof content === "string" ? encodeText(content) : content);
  return actions.pickCsvFile();
};

/** Plans an import with the automatic column mapping. Ambiguous dates are read day first. */
export const planCsvImport = async (
  content: string | Uint8Array,
  storedFragrances: readonly Fragrance[] = [],
) => {
  const file = await pickCsvFile(content);
  if (file?.status !== "parsed") {
    throw new Error(`File was rejected: ${file?.reason}`);
  }
  const mapping = matchColumns(file.table);
  const dateOrder = detectPurchaseDateOrder(file.table, mapping).order ?? "dayFirst";
  return planImport(file.table, storedFragrances, { mapping, dateOrder, today: TODAY });
};

export const listImportedDetails = async (content: string | Uint8Array) =>
  (await planCsvImport(content)).addedFragrances.map((fragrance) => fragrance.details);
