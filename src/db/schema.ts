import { index, integer, real, sqliteTable, text, unique } from "drizzle-orm/sqlite-core";

import type { Concentration, FragranceForm, FragranceStatus } from "@/domain/model/fragrance";
import type { FragranceColor } from "@/domain/model/fragranceColor";
import type { Weather } from "@/domain/model/wear";

// Constraints are integrity checks only. Nothing cascades: a ChangeSet lists every affected row.

export const fragrances = sqliteTable("fragrances", {
  id: text().primaryKey(),
  name: text().notNull(),
  house: text().notNull(),
  concentration: text().$type<Concentration>().notNull(),
  form: text().$type<FragranceForm>().notNull(),
  status: text().$type<FragranceStatus>().notNull(),
  sizeMl: real(),
  price: real(),
  purchaseDate: text(),
  favorite: integer({ mode: "boolean" }).notNull(),
  photoUri: text(),
  notesText: text().notNull(),
  color: text().$type<FragranceColor>().notNull(),
  archivedAt: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const combinations = sqliteTable("combinations", {
  id: text().primaryKey(),
  name: text().notNull(),
  fragranceIds: text({ mode: "json" }).$type<string[]>().notNull(),
  createdAt: text().notNull(),
});

export const wears = sqliteTable(
  "wears",
  {
    id: text().primaryKey(),
    date: text().notNull(),
    occasion: text(),
    weather: text().$type<Weather>(),
    mood: text(),
    note: text().notNull(),
    longevity: integer(),
    projection: integer(),
    sillage: integer(),
    overall: integer(),
    comboId: text().references(() => combinations.id),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index("wears_comboId_index").on(table.comboId)],
);

export const wearItems = sqliteTable(
  "wearItems",
  {
    id: text().primaryKey(),
    wearId: text()
      .notNull()
      .references(() => wears.id),
    fragranceId: text()
      .notNull()
      .references(() => fragrances.id),
    position: integer().notNull(),
    sprays: integer().notNull(),
  },
  // The leading column of each constraint also indexes its foreign key.
  (table) => [
    unique().on(table.wearId, table.position),
    unique().on(table.fragranceId, table.wearId),
  ],
);

/** Holds one row, which a migration inserts. Only migrations write `schemaVersion`. */
export const settings = sqliteTable("settings", {
  currency: text().notNull(),
  staleDays: integer().notNull(),
  schemaVersion: integer().notNull(),
});
