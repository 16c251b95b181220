import { ROTATION_DAY_COUNT } from "@/domain/queries/rankings";
import type { RankingName } from "@/navigation/routes";

export const RANKING_TITLES: Record<RankingName, string> = {
  rotation: "Your rotation",
  stale: "Not worn recently",
  costPerWear: "Cost per wear",
  mostWorn: "Most worn",
  leastWorn: "Least worn",
};

/** Says what a ranking lists. */
export const getRankingDescription = (rankingName: RankingName, staleDays: number): string => {
  const descriptions: Record<RankingName, string> = {
    rotation: `Most worn in the last ${ROTATION_DAY_COUNT} days`,
    stale: `Owned and not worn for over ${staleDays} days`,
    costPerWear: "Price divided by wears, highest first",
    mostWorn: "Every wear you have logged",
    leastWorn: "Fragrances you own, over all time",
  };
  return descriptions[rankingName];
};

/** Says what would fill an empty ranking. */
export const getEmptyRankingMessage = (rankingName: RankingName, staleDays: number): string => {
  const messages: Record<RankingName, string> = {
    rotation: `What you wear over the next ${ROTATION_DAY_COUNT} days will be ranked here.`,
    stale: `Fragrances you own appear here after ${staleDays} days without a wear.`,
    costPerWear: "Add a price to a fragrance you own to see what each wear costs.",
    mostWorn: "Log a wear to start this ranking.",
    leastWorn: "Fragrances you own are ranked here, from the least worn up.",
  };
  return messages[rankingName];
};
