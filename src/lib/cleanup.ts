export const logCleanupFailure = (error: unknown): void => {
  console.warn("Cleanup failed", error);
};

/**
 * Runs `cleanup` and logs an error instead of throwing it. A failed cleanup only leaves unused data
 * behind, so it must not change the result of the operation that it follows.
 */
export const runCleanup = (cleanup: () => void): void => {
  try {
    cleanup();
  } catch (error) {
    logCleanupFailure(error);
  }
};
