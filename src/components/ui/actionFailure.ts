import { showToast } from "./toast";

export const WRITE_FAILURE_MESSAGE = "Couldn't save. Check your phone's storage and try again.";

export const logFailure = (error: unknown): void => {
  console.warn("Store action failed", error);
};

export const reportFailure = (error: unknown, message: string = WRITE_FAILURE_MESSAGE): void => {
  logFailure(error);
  showToast({ message, isError: true });
};

/** Runs `write`, which calls store actions, and shows a toast if it throws. */
export const attemptWrite = (write: () => void): void => {
  try {
    write();
  } catch (error) {
    reportFailure(error);
  }
};
