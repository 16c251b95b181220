import { revalidateLogic } from "@tanstack/react-form";
import { type ReactNode, useEffect, useRef, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";
import { z } from "zod";

import { logFailure, WRITE_FAILURE_MESSAGE } from "@/components/ui/actionFailure";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Dialog } from "@/components/ui/dialog";

import { useAppForm } from "./appForm";
import { FieldError } from "./fieldError";

/** `autoFocus` requests the keyboard before Android's dialog window can take the focus. */
const FOCUS_DELAY_MS = 150;

interface PromptDialogProps<Value> {
  title: string;
  message?: string;
  label: string;
  initialText: string;
  /** Texts offered as chips, each of which submits in one press. */
  presets?: readonly string[];
  inputProps?: TextInputProps;
  schema: z.ZodType<Value, string>;
  submitLabel: string;
  /** If this throws, the dialog stays open with its text. */
  onSubmit: (value: Value) => void;
  onClose: () => void;
}

/** A dialog that asks for one validated value. */
export const PromptDialog = <Value,>({
  title,
  message,
  label,
  initialText,
  presets,
  inputProps,
  schema,
  submitLabel,
  onSubmit,
  onClose,
}: PromptDialogProps<Value>): ReactNode => {
  // A toast would render behind the modal, so a failed write is reported in the dialog.
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const inputRef = useRef<TextInput>(null);
  const hasPresets = presets !== undefined;

  useEffect(() => {
    if (hasPresets) {
      return undefined;
    }
    const timeoutId = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hasPresets]);

  const submitText = (text: string): void => {
    try {
      onSubmit(schema.parse(text));
      onClose();
    } catch (error) {
      logFailure(error);
      setHasWriteFailed(true);
    }
  };

  const form = useAppForm({
    defaultValues: { text: initialText },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: z.object({ text: schema }) },
    onSubmit: ({ value }) => submitText(value.text),
  });
  const submitForm = (): void => void form.handleSubmit();

  return (
    <Dialog title={title} message={message} onClose={onClose}>
      {presets && (
        <ChipGroup>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={preset}
              isSelected={preset === initialText}
              onPress={() => submitText(preset)}
            />
          ))}
        </ChipGroup>
      )}
      <form.AppField name="text">
        {(field) => (
          <field.TextField
            label={label}
            ref={inputRef}
            selectTextOnFocus
            enterKeyHint="done"
            onSubmitEditing={submitForm}
            {...inputProps}
          />
        )}
      </form.AppField>
      {hasWriteFailed && <FieldError message={WRITE_FAILURE_MESSAGE} />}
      <Button label={submitLabel} className="mt-2" onPress={submitForm} />
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </Dialog>
  );
};
