import type { ReactNode } from "react";

import { Icon } from "./icon";
import { IconButton } from "./iconButton";
import { Input } from "./input";

interface SearchInputProps {
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}

export const SearchInput = ({ placeholder, query, onChange }: SearchInputProps): ReactNode => (
  <Input
    role="searchbox"
    aria-label={placeholder}
    placeholder={placeholder}
    value={query}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    leading={<Icon name="search" size={18} tone="muted" />}
    trailing={
      query !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          tone="inactive"
          className="-mr-3"
          onPress={() => onChange("")}
        />
      )
    }
    onChangeText={onChange}
  />
);
