import { useSelector } from "@tanstack/react-store";
import type { ReactNode } from "react";

import { Input, type InputProps } from "@/components/ui/input";

import { FieldError, useFieldError } from "./fieldError";
import { useFieldContext } from "./formContexts";
import { LabeledField } from "./labeledField";

interface TextFieldProps extends InputProps {
  label: string;
}

export const TextField = ({ label, ...inputProps }: TextFieldProps): ReactNode => {
  const field = useFieldContext<string>();
  const text = useSelector(field.store, (state) => state.value);
  const errorMessage = useFieldError();
  return (
    <LabeledField label={label}>
      <Input
        aria-label={label}
        value={text}
        isInvalid={errorMessage !== undefined}
        autoCorrect={false}
        // Keeps the keyboard open while Next moves the focus.
        submitBehavior={inputProps.enterKeyHint === "next" ? "submit" : "blurAndSubmit"}
        onChangeText={field.handleChange}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
    </LabeledField>
  );
};
