import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactNode, type Ref, use, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { withUniwind } from "uniwind";

import { mergeClassNames } from "@/lib/classNames";

import { IsInSheetContext } from "./sheet";
import { useThemeColor } from "./theme";

// A sheet moves above the keyboard only for its own input. Its ref is a TextInput, but the library
// types it as gesture-handler's wrapper.
const SheetTextInput = withUniwind(BottomSheetTextInput) as unknown as typeof TextInput;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export const Input = ({
  leading,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode => {
  const InputComponent = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const placeholderColor = useThemeColor("muted-foreground");
  const cursorColor = useThemeColor("foreground");
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={mergeClassNames(
        "border-border bg-card flex-row items-center gap-2 rounded-lg border px-3.5",
        isFocused && "border-foreground",
        isInvalid && "border-destructive",
      )}
    >
      {leading}
      <InputComponent
        className={mergeClassNames(
          "text-foreground min-h-11.5 min-w-0 flex-1 px-0 py-3 font-sans text-(length:--text-input)",
          props.multiline && "min-h-28",
        )}
        textAlignVertical={props.multiline ? "top" : "center"}
        placeholderTextColor={placeholderColor}
        cursorColor={cursorColor}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
};
