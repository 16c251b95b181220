import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { type LocalDate, toLocalDate } from "@/lib/localDate";

const getToday = (): LocalDate => toLocalDate(new Date());

const subscribeToDateChanges = (notifyChange: () => void): (() => void) => {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const refreshDate = (): void => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(refreshDate, startOfTomorrow().getTime() - Date.now());
    notifyChange();
  };
  refreshDate();
  // Timers are suspended in the background, and the time zone can change there.
  const subscription = AppState.addEventListener("change", refreshDate);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
};

/** Returns the local date, and renders again at midnight and when the app resumes. */
export const useToday = (): LocalDate => useSyncExternalStore(subscribeToDateChanges, getToday);
