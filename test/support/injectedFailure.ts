/** Console output that contains this message is expected, and does not fail a test. */
export const INJECTED_FAILURE_MESSAGE = "Injected failure";

export const throwInjectedFailure = (): never => {
  throw new Error(INJECTED_FAILURE_MESSAGE);
};
