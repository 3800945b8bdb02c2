import { type ReactNode, useMemo } from 'react';
import { RestoreContext, useRestoreFlow } from '../hooks/useRestoreFlow';
import { RestoreDialog } from './RestoreDialog';

/** Sits above the screens, because a backup can be opened whatever is on show. */
export function RestoreProvider({ children }: { children: ReactNode }) {
  const flow = useRestoreFlow();
  const { start, undo, step } = flow;
  return (
    <RestoreContext value={useMemo(() => ({ start, undo }), [start, undo])}>
      {children}
      {step && <RestoreDialog key={flow.attempt} step={step} flow={flow} />}
    </RestoreContext>
  );
}
