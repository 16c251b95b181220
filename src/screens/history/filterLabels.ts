import { MAX_RATING } from "@/domain/model/wear";
import type { WearFilter } from "@/domain/queries/history";
import { formatCount } from "@/lib/numberFormat";

export const CRITERIA: readonly (keyof WearFilter)[] = [
  "fragranceId",
  "occasion",
  "weather",
  "minOverall",
];

export const CRITERION_LABELS: Record<keyof WearFilter, string> = {
  fragranceId: "Fragrance",
  occasion: "Occasion",
  weather: "Weather",
  minOverall: "Rating",
};

export const formatMinRating = (rating: number): string =>
  rating === MAX_RATING ? formatCount(rating, "star") : `${rating}+ stars`;
