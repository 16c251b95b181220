import type { TagKey, Wear } from "@/domain/model/wear";
import { rankByFrequency } from "@/lib/collections";

const PRESET_TAGS: Record<TagKey, readonly string[]> = {
  occasion: ["Everyday", "Work", "Dinner", "Date", "Night out", "Formal", "Home"],
  mood: ["Confident", "Calm", "Cozy", "Fresh", "Romantic", "Playful"],
};

const MAX_CUSTOM_SUGGESTIONS = 5;

/** Returns the distinct `tagKey` values of `wears`, most used first. */
export const listUsedTags = (wears: readonly Wear[], tagKey: TagKey): string[] =>
  rankByFrequency(wears.map((wear) => wear[tagKey])).filter((tag) => tag !== null);

/** Returns the presets, then the most used custom values. */
export const suggestTags = (wears: readonly Wear[], tagKey: TagKey): string[] => {
  const presetTags = PRESET_TAGS[tagKey];
  const customTags = listUsedTags(wears, tagKey).filter((tag) => !presetTags.includes(tag));
  return [...presetTags, ...customTags.slice(0, MAX_CUSTOM_SUGGESTIONS)];
};

/** Returns the preset or used tag that equals `text` ignoring case, or else `text`. */
export const resolveTag = (wears: readonly Wear[], tagKey: TagKey, text: string): string => {
  const knownTags = [...PRESET_TAGS[tagKey], ...listUsedTags(wears, tagKey)];
  return knownTags.find((tag) => tag.toLowerCase() === text.toLowerCase()) ?? text;
};
