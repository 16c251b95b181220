import { type Diary, EMPTY_DIARY } from "@/domain/model/diary";
import type { LocalDate } from "@/lib/localDate";
import type { AppServices } from "@/services/appServices";
import { DIARY_SIZES, generateDiary } from "@dev/sampleData/generatedDiary";
import { buildSampleDiary, extendNames } from "@dev/sampleData/sampleDiary";

interface Scenario {
  buildDiary: (today: LocalDate) => Diary;
  /** Applies until the page is reloaded. */
  injectFault?: (services: AppServices) => AppServices;
}

const throwStorageError = (): never => {
  throw new Error("SQLITE_FULL: database or disk is full");
};

const SCENARIOS: Record<string, Scenario> = {
  empty: { buildDiary: () => EMPTY_DIARY },
  sample: { buildDiary: buildSampleDiary },
  "long-names": { buildDiary: (today) => extendNames(buildSampleDiary(today)) },
  typical: { buildDiary: (today) => generateDiary(DIARY_SIZES.typical, today, Date.now()) },
  large: { buildDiary: (today) => generateDiary(DIARY_SIZES.large, today, Date.now()) },
  "photo-denied": {
    buildDiary: buildSampleDiary,
    injectFault: (services) => ({
      ...services,
      photos: { ...services.photos, pickPhoto: () => Promise.resolve({ status: "denied" }) },
    }),
  },
  "write-failure": {
    buildDiary: buildSampleDiary,
    injectFault: (services) => ({
      ...services,
      repository: {
        ...services.repository,
        commitChanges: throwStorageError,
        replaceDiary: throwStorageError,
      },
    }),
  },
  "startup-failure": { buildDiary: buildSampleDiary, injectFault: throwStorageError },
};

/** Returns the scenario in the URL and removes it, so that a reload keeps the data. */
export const consumeScenario = (): Scenario | undefined => {
  const name = new URLSearchParams(location.search).get("scenario");
  if (name === null) {
    return undefined;
  }
  history.replaceState(null, "", location.pathname);
  if (!(name in SCENARIOS)) {
    throw new Error(
      `Unknown scenario "${name}"; expected one of ${Object.keys(SCENARIOS).join(", ")}`,
    );
  }
  return SCENARIOS[name];
};
