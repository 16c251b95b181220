import { useRef } from "react";

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function that records a press and returns whether it closely follows the last one. */
export const useDoubleTapDetector = (): (() => boolean) => {
  const lastPressTimeRef = useRef(Number.NEGATIVE_INFINITY);
  return () => {
    const elapsedMs = performance.now() - lastPressTimeRef.current;
    lastPressTimeRef.current = performance.now();
    return elapsedMs < DOUBLE_TAP_INTERVAL_MS;
  };
};
