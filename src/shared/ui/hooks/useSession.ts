import { useSyncExternalStore } from 'react';
import type { Store } from '../../application/ports/Store';
import type { Session } from '../../application/session';
import type { Settings } from '../../domain/settings';
import { requiredContext } from '../requiredContext';

export const [SessionContext, useSession] = requiredContext<Session>('Session');

/** Opens the data afresh and starts every screen again, after it was replaced. */
export const [ReopenContext, useReopen] =
  requiredContext<() => Promise<void>>('Reopen');

export function useStore(): Store {
  return useSession().store;
}

export function useSettings(): Settings {
  const { subscribe, getSettings } = useSession();
  return useSyncExternalStore(subscribe, getSettings);
}
