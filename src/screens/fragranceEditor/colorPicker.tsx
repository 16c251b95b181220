import type { ReactNode } from "react";
import { View } from "react-native";

import { HEX_BY_COLOR } from "@/components/fragrance/palette";
import { Touchable } from "@/components/ui/touchable";
import { COLOR_LABELS, type FragranceColor } from "@/domain/model/fragranceColor";
import { mergeClassNames } from "@/lib/classNames";

/** Every color, ordered by hue. */
const COLOR_ROWS: readonly (readonly FragranceColor[])[] = [
  ["amber", "orange", "red", "pink", "purple", "violet"],
  ["blue", "cyan", "green", "olive", "yellow", "brown"],
];

interface ColorPickerProps {
  selectedColor: FragranceColor;
  onChange: (color: FragranceColor) => void;
}

export const ColorPicker = ({ selectedColor, onChange }: ColorPickerProps): ReactNode => (
  <View role="radiogroup" aria-label="Color" className="gap-1">
    {COLOR_ROWS.map((colors, rowIndex) => (
      <View key={rowIndex} className="flex-row justify-between">
        {colors.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={COLOR_LABELS[color]}
            aria-checked={color === selectedColor}
            className={mergeClassNames(
              "size-11 rounded-full border-2 p-0.75",
              color === selectedColor ? "border-primary" : "border-transparent",
            )}
            onPress={() => onChange(color)}
          >
            <View
              className="flex-1 rounded-full"
              style={{ backgroundColor: HEX_BY_COLOR[color] }}
            />
          </Touchable>
        ))}
      </View>
    ))}
  </View>
);
