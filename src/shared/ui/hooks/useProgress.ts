import { useCallback, useState } from 'react';

// Each change redraws a screen, and finer steps would only slow the work down.
const STEPS = 20;

/** The fraction of long work that is done, or null when none is under way. */
export function useProgress() {
  const [fraction, setFraction] = useState<number | null>(null);
  const report = useCallback(
    (done: number | null) =>
      setFraction(done && Math.floor(done * STEPS) / STEPS),
    [],
  );
  return [fraction, report] as const;
}
