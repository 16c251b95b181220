import { STATUS_LABELS } from "@/domain/model/fragrance";
import type {
  CollectionFilter,
  CollectionSegment,
  CollectionSort,
} from "@/domain/queries/collection";

export interface CollectionOptions extends CollectionFilter {
  segment: CollectionSegment;
  sort: CollectionSort;
}

export interface CollectionOptionsProps {
  options: CollectionOptions;
  /** Returns the number of fragrances in `segment` that match the search and the filter. */
  getCount: (segment: CollectionSegment) => number;
  onChange: (changes: Partial<CollectionOptions>) => void;
}

export const DEFAULT_COLLECTION_OPTIONS: CollectionOptions = {
  segment: "owned",
  sort: "name",
  query: "",
  isFavoritesOnly: false,
};

export const SEGMENTS: readonly CollectionSegment[] = ["owned", "to_test", "all"];

export const SEGMENT_LABELS: Record<CollectionSegment, string> = { ...STATUS_LABELS, all: "All" };

export const SORT_LABELS: Record<CollectionSort, string> = {
  name: "Name",
  wearCount: "Wear count",
  lastWorn: "Last worn",
  dateAdded: "Date added",
};
