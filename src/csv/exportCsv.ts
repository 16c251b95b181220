import Papa from "papaparse";

import {
  CONCENTRATION_LABELS,
  FORM_LABELS,
  type Fragrance,
  isArchived,
  STATUS_LABELS,
} from "@/domain/model/fragrance";
import { COLOR_LABELS } from "@/domain/model/fragranceColor";
import {
  getFragranceIds,
  getWeatherLabel,
  MAX_SLOT_COUNT,
  RATING_KEYS,
  RATING_LABELS,
  type Wear,
} from "@/domain/model/wear";
import { getFragranceCost } from "@/domain/queries/costPerWear";
import {
  findCombinationByFragranceIds,
  type FragranceUsage,
  type IndexedDiary,
} from "@/domain/queries/indexedDiary";
import type { LocalDate } from "@/lib/localDate";
import type { AppServices, ExportedFile } from "@/services/appServices";
import { createExportDirectory } from "@/services/temporaryFiles";

import { CSV_FIELD_LABELS, CSV_FIELDS, type CsvField } from "./fields";
import { FORMULA_PATTERN } from "./formulaEscaping";

export type CsvExportKind = "collection" | "wears";

type Cell = string | number | null | undefined;

const SLOT_NUMBERS = Array.from({ length: MAX_SLOT_COUNT }, (_, index) => index + 1);

const COLLECTION_HEADER = [
  ...CSV_FIELDS.map((field) => CSV_FIELD_LABELS[field]),
  "Wear count",
  "Last worn",
  "Cost per wear",
];

const WEARS_HEADER = [
  "Date",
  ...SLOT_NUMBERS.flatMap((slotNumber) => [
    `Fragrance ${slotNumber}`,
    `House ${slotNumber}`,
    `Sprays ${slotNumber}`,
  ]),
  "Combination",
  "Occasion",
  "Weather",
  "Mood",
  ...RATING_KEYS.map((ratingKey) => RATING_LABELS[ratingKey]),
  "Note",
];

const formatBoolean = (value: boolean): string => (value ? "Yes" : "No");

const toFieldCells = (fragrance: Fragrance): Record<CsvField, Cell> => ({
  name: fragrance.name,
  house: fragrance.house,
  concentration: CONCENTRATION_LABELS[fragrance.concentration],
  form: FORM_LABELS[fragrance.form],
  status: STATUS_LABELS[fragrance.status],
  sizeMl: fragrance.sizeMl,
  price: fragrance.price?.toFixed(2),
  purchaseDate: fragrance.purchaseDate,
  favorite: formatBoolean(fragrance.favorite),
  color: COLOR_LABELS[fragrance.color],
  archived: formatBoolean(isArchived(fragrance)),
  notesText: fragrance.notesText,
});

const toCollectionRow = ({ fragrance, wearCount, lastWornDate }: FragranceUsage): Cell[] => {
  const cells = toFieldCells(fragrance);
  const costPerWear = getFragranceCost(fragrance, wearCount)?.costPerWear;
  return [
    ...CSV_FIELDS.map((field) => cells[field]),
    wearCount,
    lastWornDate,
    costPerWear?.toFixed(2),
  ];
};

const toWearRow = (diary: IndexedDiary, wear: Wear): Cell[] => [
  wear.date,
  ...SLOT_NUMBERS.flatMap((slotNumber) => {
    const item = wear.items[slotNumber - 1];
    const fragrance = item && diary.fragranceById.get(item.fragranceId);
    return [fragrance?.name, fragrance?.house, item?.sprays];
  }),
  findCombinationByFragranceIds(diary, getFragranceIds(wear.items))?.name,
  wear.occasion,
  getWeatherLabel(wear.weather),
  wear.mood,
  ...RATING_KEYS.map((ratingKey) => wear[ratingKey]),
  wear.note,
];

export const serializeCsv = (diary: IndexedDiary, kind: CsvExportKind): string => {
  const rows =
    kind === "collection"
      ? [COLLECTION_HEADER, ...diary.fragranceUsages.map(toCollectionRow)]
      : [WEARS_HEADER, ...diary.wears.map((wear) => toWearRow(diary, wear))];
  // Excel reads a file as UTF-8 only when it starts with a byte-order mark.
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
};

export const writeCsvFile = (
  services: AppServices,
  diary: IndexedDiary,
  kind: CsvExportKind,
  today: LocalDate,
): ExportedFile => {
  const uri = createExportDirectory(services).getChildUri(`linger-${kind}-${today}.csv`);
  services.files.writeText(uri, serializeCsv(diary, kind));
  return { uri, mimeType: "text/csv" };
};
