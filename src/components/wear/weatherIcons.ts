import type { IconName } from "@/components/ui/icon";
import type { Weather } from "@/domain/model/wear";

export const WEATHER_ICONS: Record<Weather, IconName> = {
  hot: "flame-outline",
  warm: "sunny-outline",
  mild: "partly-sunny-outline",
  cool: "cloud-outline",
  cold: "snow-outline",
  rainy: "rainy-outline",
  humid: "water-outline",
};
