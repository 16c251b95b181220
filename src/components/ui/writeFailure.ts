import { showToast } from "./toast";

export const WRITE_FAILURE_MESSAGE = "Couldn't save. Check your phone's storage and try again.";

export const showWriteFailure = (): void =>
  showToast({ message: WRITE_FAILURE_MESSAGE, isError: true });

/** Runs `write`, which calls store actions, and shows a toast if it throws. */
export const attemptWrite = (write: () => void): void => {
  try {
    write();
  } catch {
    showWriteFailure();
  }
};
