import { getWeatherLabel, sumSprays, type Wear } from "@/domain/model/wear";
import { formatCount } from "@/lib/numberFormat";
import { joinDetails } from "@/lib/text";

/** Returns "5 sprays · Dinner · Cold · Cozy", omitting the fields that are not set. */
export const summarizeWear = (wear: Wear): string =>
  joinDetails([
    formatCount(sumSprays(wear.items), "spray"),
    wear.occasion,
    getWeatherLabel(wear.weather),
    wear.mood,
  ]);
