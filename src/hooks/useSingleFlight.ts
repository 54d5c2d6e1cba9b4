import { useRef, useState } from 'react';

interface SingleFlight<Arguments extends unknown[]> {
  runTask: (...taskArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Ignores calls made while `task` is running, including those before the next render. */
export function useSingleFlight<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<unknown>,
): SingleFlight<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(...taskArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }

    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...taskArguments);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runTask, isRunning };
}
