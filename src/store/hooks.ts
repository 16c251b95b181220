import { shallow, useSelector } from "@tanstack/react-store";
import { createContext, use } from "react";

import type { Combination } from "@/domain/model/combination";
import type { Fragrance } from "@/domain/model/fragrance";
import type { Settings } from "@/domain/model/settings";
import { getFragranceIds, type WearSlot } from "@/domain/model/wear";
import {
  findCombinationByFragranceIds,
  type IndexedDiary,
  listFragrancesByIds,
} from "@/domain/queries/indexedDiary";

import type { DiaryActions, DiaryStore } from "./diaryStore";

export const DiaryStoreContext = createContext<DiaryStore | null>(null);

const useDiaryStore = (): DiaryStore => {
  const store = use(DiaryStoreContext);
  if (store === null) {
    throw new Error("useDiaryStore requires a DiaryStoreContext provider");
  }
  return store;
};

export const useDiaryActions = (): DiaryActions => useDiaryStore().actions;

/** Renders again on every change to the diary. List rows use the narrower hooks below. */
export const useDiary = (): IndexedDiary => useSelector(useDiaryStore().diary);

export const useSettings = (): Settings =>
  useSelector(useDiaryStore().diary, (diary) => diary.settings);

export const useSlotFragrances = (slots: readonly WearSlot[]): Fragrance[] =>
  useSelector(
    useDiaryStore().diary,
    (diary) => listFragrancesByIds(diary, getFragranceIds(slots)),
    { compare: shallow },
  );

/** Returns the saved combination with the same fragrances as `slots`. */
export const useSlotCombination = (slots: readonly WearSlot[]): Combination | undefined =>
  useSelector(useDiaryStore().diary, (diary) =>
    findCombinationByFragranceIds(diary, getFragranceIds(slots)),
  );
