import { useRef, useState } from "react";

import { reportFailure } from "./actionFailure";

export interface ExclusiveTask<Name extends string> {
  runningTaskName: Name | null;
  /** Starts `task` unless one is running. Shows `failureMessage` in a toast if it rejects. */
  startTask: (name: Name, failureMessage: string, task: () => Promise<void>) => void;
}

/** Runs one asynchronous task at a time. A second picker or share sheet throws on a phone. */
export const useExclusiveTask = <Name extends string>(): ExclusiveTask<Name> => {
  const [runningTaskName, setRunningTaskName] = useState<Name | null>(null);
  // State alone would admit a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  const startTask = (name: Name, failureMessage: string, task: () => Promise<void>): void => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningTaskName(name);
    // Waiting one frame shows the busy state before a task blocks on a synchronous write.
    void new Promise((resolve) => requestAnimationFrame(resolve))
      .then(task)
      .catch((error: unknown) => reportFailure(error, failureMessage))
      .finally(() => {
        isRunningRef.current = false;
        setRunningTaskName(null);
      });
  };

  return { runningTaskName, startTask };
};
