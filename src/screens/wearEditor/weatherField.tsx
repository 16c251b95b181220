import type { ReactNode } from "react";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { WEATHER_ICONS } from "@/components/wear/weatherIcons";
import { type Weather, WEATHER_LABELS, WEATHER_VALUES } from "@/domain/model/wear";

interface WeatherFieldProps {
  selectedWeather: Weather | null;
  onChange: (weather: Weather | null) => void;
}

export const WeatherField = ({ selectedWeather, onChange }: WeatherFieldProps): ReactNode => (
  <Section title="Weather">
    <ChipGroup>
      {WEATHER_VALUES.map((weather) => (
        <Chip
          key={weather}
          icon={WEATHER_ICONS[weather]}
          label={WEATHER_LABELS[weather]}
          isSelected={weather === selectedWeather}
          onPress={() => onChange(weather === selectedWeather ? null : weather)}
        />
      ))}
    </ChipGroup>
  </Section>
);
