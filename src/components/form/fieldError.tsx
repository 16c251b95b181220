import type { StandardSchemaV1Issue } from "@tanstack/react-form";
import { useSelector } from "@tanstack/react-store";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Text } from "@/components/ui/text";

import { useFieldContext } from "./formContexts";

/** Returns the first validation message of the enclosing field. */
export const useFieldError = (): string | undefined =>
  useSelector(useFieldContext().store, (state) => {
    const issues: readonly StandardSchemaV1Issue[] = state.meta.errors;
    return issues[0]?.message;
  });

export const FieldError = ({ message }: { message: string | undefined }): ReactNode => {
  // On a phone, the alert role alone announces nothing.
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    message !== undefined && (
      <Text role="alert" variant="detail" tone="destructive">
        {message}
      </Text>
    )
  );
};
