import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClassNames } from "@/lib/classNames";
import { formatNumber } from "@/lib/numberFormat";

import { GRID_MAX_FONT_SCALE, Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  getCount?: (value: Value) => number;
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  label,
  values,
  labels,
  getCount,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode => (
  <View role="radiogroup" aria-label={label} className="bg-muted flex-row rounded-lg">
    {values.map((value) => {
      const isSelected = value === selectedValue;
      const count = getCount?.(value);
      return (
        <Touchable
          key={value}
          role="radio"
          aria-label={count === undefined ? labels[value] : `${labels[value]}, ${count}`}
          aria-checked={isSelected}
          className="flex-1 p-0.75"
          onPress={() => onChange(value)}
        >
          <View
            className={mergeClassNames(
              "grow flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-[9px] py-1",
              isSelected && "bg-raised shadow-sm",
            )}
          >
            <Text
              variant="label"
              tone={isSelected ? "default" : "muted"}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              className="text-center"
            >
              {labels[value]}
            </Text>
            {count !== undefined && (
              <Text variant="label" tone="muted" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
                {formatNumber(count)}
              </Text>
            )}
          </View>
        </Touchable>
      );
    })}
  </View>
);
