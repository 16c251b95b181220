import type { ReactNode } from "react";
import { View } from "react-native";

import { LabeledField } from "@/components/form/labeledField";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { SegmentedControl } from "@/components/ui/segmentedControl";
import {
  CONCENTRATION_LABELS,
  CONCENTRATIONS,
  FORM_LABELS,
  FRAGRANCE_FORMS,
  FRAGRANCE_STATUSES,
  STATUS_LABELS,
} from "@/domain/model/fragrance";

import { ColorPicker } from "./colorPicker";
import type { FragranceEditor } from "./useFragranceEditor";

export const ChoiceFields = ({ form }: Pick<FragranceEditor, "form">): ReactNode => (
  <View className="gap-5">
    <LabeledField label="Status">
      <form.AppField name="status">
        {(field) => (
          <SegmentedControl
            label="Status"
            values={FRAGRANCE_STATUSES}
            labels={STATUS_LABELS}
            selectedValue={field.state.value}
            onChange={(status) => field.handleChange(status)}
          />
        )}
      </form.AppField>
    </LabeledField>
    <LabeledField label="Form">
      <form.AppField name="form">
        {(field) => (
          <SegmentedControl
            label="Form"
            values={FRAGRANCE_FORMS}
            labels={FORM_LABELS}
            selectedValue={field.state.value}
            onChange={(value) => field.handleChange(value)}
          />
        )}
      </form.AppField>
    </LabeledField>
    <LabeledField label="Concentration">
      <form.AppField name="concentration">
        {(field) => (
          <ChipGroup>
            {CONCENTRATIONS.map((concentration) => (
              <Chip
                key={concentration}
                label={CONCENTRATION_LABELS[concentration]}
                isSelected={concentration === field.state.value}
                onPress={() => field.handleChange(concentration)}
              />
            ))}
          </ChipGroup>
        )}
      </form.AppField>
    </LabeledField>
    <LabeledField label="Color">
      <form.AppField name="color">
        {(field) => <ColorPicker selectedColor={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
    </LabeledField>
  </View>
);
