import { createFormHook } from "@tanstack/react-form";

import { fieldContext, formContext } from "./formContexts";
import { NoteField } from "./noteField";
import { TextField } from "./textField";

export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField, NoteField },
  formComponents: {},
});
