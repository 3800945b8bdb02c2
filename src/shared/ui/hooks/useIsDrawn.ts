import { useDeferredValue } from 'react';

/** False for the first frame, so that parts nobody can see do not delay it. */
export function useIsDrawn(): boolean {
  return useDeferredValue(true, false);
}
