import { useSelector } from "@tanstack/react-store";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Input, type InputProps } from "@/components/ui/input";
import { Text } from "@/components/ui/text";
import { MAX_NOTE_LENGTH } from "@/domain/model/fieldSchemas";
import { formatNumber } from "@/lib/numberFormat";
import { countCharacters } from "@/lib/text";

import { FieldError, useFieldError } from "./fieldError";
import { useFieldContext } from "./formContexts";

const COUNTER_MIN_LENGTH = MAX_NOTE_LENGTH * 0.9;

/** Multi-line text with a counter near its limit. It sets no `maxLength`, which would cut a paste. */
export const NoteField = (inputProps: InputProps): ReactNode => {
  const field = useFieldContext<string>();
  const text = useSelector(field.store, (state) => state.value);
  const errorMessage = useFieldError();
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_NOTE_LENGTH;
  return (
    <View className="gap-1.5">
      <Input
        multiline
        // The input grows, so the screen's scroll view can keep the cursor above the keyboard.
        scrollEnabled={false}
        value={text}
        isInvalid={isTooLong}
        onChangeText={field.handleChange}
        {...inputProps}
      />
      {characterCount >= COUNTER_MIN_LENGTH && (
        <View className="flex-row flex-wrap gap-x-3">
          <FieldError message={errorMessage} />
          <Text variant="detail" tone={isTooLong ? "destructive" : "muted"} className="ml-auto">
            {formatNumber(characterCount)} / {formatNumber(MAX_NOTE_LENGTH)}
          </Text>
        </View>
      )}
    </View>
  );
};
