import type { Concentration, FragranceForm } from "@/domain/model/fragrance";
import type { FragranceColor } from "@/domain/model/fragranceColor";

type SampleRow = [
  name: string,
  house: string,
  concentration: Concentration,
  form: FragranceForm,
  color: FragranceColor,
  sizeMl: number | null,
  price: number | null,
  notesText: string,
];

/** How a sample fragrance is worn: regularly, only long ago, never, as a trial, or until finished. */
export type SampleRole = "regular" | "stale" | "unworn" | "toTest" | "archived";

/** Invented fragrances. Within a role, earlier rows are worn more often. */
// prettier-ignore
export const SAMPLE_ROWS: Record<SampleRole, readonly SampleRow[]> = {
  regular: [
    ["Cedar Dusk", "Nord & Vale", "edp", "full_bottle", "amber", 50, 120, "Cedar, black pepper, dried plum, amber."],
    ["Thé Fumé", "Atelier Sève", "edp", "full_bottle", "green", 100, 89.5, "Smoked tea, bergamot, birch."],
    ["Vanille Nocturne", "Maison Aubépine", "edp", "full_bottle", "purple", 75, 165, "Vanilla, rum, tonka bean."],
    ["Salt Archive", "Okuda", "edp", "full_bottle", "blue", 100, 155, "Sea salt, driftwood, old paper."],
    ["Iris Papier", "Atelier Sève", "edt", "decant", "violet", 30, 42, "Iris, rice powder, white musk."],
    ["Amber Room", "Casa Lume", "parfum", "full_bottle", "orange", 50, 190, "Labdanum, benzoin, orange peel."],
    ["Sølvik", "Nord & Vale", "edt", "full_bottle", "cyan", 100, 78, "Juniper, cold stone, moss."],
    ["Cœur Noir", "Maison Aubépine", "extrait", "decant", "red", 10, 36, "Black cherry, leather, saffron."],
    ["Vetiver Line", "Harlow Street", "edt", "full_bottle", "olive", 100, 64, "Vetiver, grapefruit, flint."],
    ["Tabac Miel", "Harlow Street", "edp", "full_bottle", "brown", 50, 0, "Honey, pipe tobacco. A gift from Sam."],
    ["Mimosa Hour", "Casa Lume", "edt", "decant", "yellow", 10, 22, "Mimosa, almond milk."],
    ["N°18", "Okuda", "edc", "full_bottle", "pink", 125, null, ""],
  ],
  stale: [
    ["Rose Ardoise", "Casa Lume", "extrait", "full_bottle", "pink", 30, 210, "Rose, wet slate, patchouli."],
    ["Fig Terrace", "Casa Lume", "edt", "full_bottle", "olive", 50, 72, "Fig leaf, coconut water."],
    ["Yuzu Rain", "Okuda", "edc", "full_bottle", "yellow", 100, 95, "Yuzu, shiso, wet pavement."],
    ["Weißer Tee", "Nord & Vale", "edt", "sample", "cyan", 2, 4, "White tea, pear."],
  ],
  unworn: [
    ["Néroli Blanc", "Casa Lume", "edp", "full_bottle", "orange", 50, 85, "Saving it for spring."],
  ],
  toTest: [
    ["Cuir d’Hiver", "Maison Aubépine", "parfum", "sample", "brown", 1.5, null, "Suede, pine resin, snow."],
    ["Hinoki Bath", "Okuda", "edt", "sample", "green", 2, null, "Hinoki, steam."],
    ["Night Market", "Harlow Street", "edp", "sample", "red", null, null, "Recommended by Ines."],
    ["Encens Bleu", "Atelier Sève", "edp", "decant", "blue", 5, null, ""],
    ["Violet Ink", "Harlow Street", "other", "full_bottle", "violet", null, null, ""],
    ["Plum Lantern", "Okuda", "edp", "full_bottle", "purple", 50, 140, ""],
  ],
  archived: [
    ["First Light", "Nord & Vale", "edt", "full_bottle", "amber", 30, 45, "My first bottle."],
  ],
};
