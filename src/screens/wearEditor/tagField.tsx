import { type ReactNode, useState } from "react";

import { PromptDialog } from "@/components/form/promptDialog";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { TAG_LABELS, type TagKey, tagSchema } from "@/domain/model/wear";
import { resolveTag, suggestTags } from "@/domain/queries/tags";
import { useDiary } from "@/store/hooks";

const PLACEHOLDERS: Record<TagKey, string> = {
  occasion: "Wedding, travel, gym",
  mood: "Nostalgic, bold, dreamy",
};

interface TagFieldProps {
  tagKey: TagKey;
  selectedTag: string | null;
  onChange: (tag: string | null) => void;
}

export const TagField = ({ tagKey, selectedTag, onChange }: TagFieldProps): ReactNode => {
  const { wears } = useDiary();
  const [isPrompting, setIsPrompting] = useState(false);
  // Custom text keeps its chip after it is deselected, so that it need not be typed again.
  const [customTag, setCustomTag] = useState(selectedTag);
  const suggestedTags = suggestTags(wears, tagKey);
  const tags =
    customTag === null || suggestedTags.includes(customTag)
      ? suggestedTags
      : [...suggestedTags, customTag];

  const selectCustomTag = (text: string): void => {
    const tag = resolveTag(wears, tagKey, text);
    setCustomTag(tag);
    onChange(tag);
  };

  return (
    <Section title={TAG_LABELS[tagKey]}>
      <ChipGroup>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            isSelected={tag === selectedTag}
            onPress={() => onChange(tag === selectedTag ? null : tag)}
          />
        ))}
        <Chip
          icon="add"
          label="Custom"
          accessibilityLabel={`Custom ${tagKey}`}
          onPress={() => setIsPrompting(true)}
        />
      </ChipGroup>
      {isPrompting && (
        <PromptDialog
          title={`Custom ${tagKey}`}
          label={TAG_LABELS[tagKey]}
          initialText=""
          inputProps={{ placeholder: PLACEHOLDERS[tagKey] }}
          schema={tagSchema}
          submitLabel="Add"
          onSubmit={selectCustomTag}
          onClose={() => setIsPrompting(false)}
        />
      )}
    </Section>
  );
};
