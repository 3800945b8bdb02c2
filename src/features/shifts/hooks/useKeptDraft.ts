import { useEffect, useRef } from 'react';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useStableCallback } from '../../../shared/ui/hooks/useStableCallback';
import { type Draft, keepDraft } from '../application/drafts';

/**
 * Writes the draft on every change, so that it outlives the app. Returns the
 * function that drops it. A new `subject` leaves the last one's draft in place.
 */
export function useKeptDraft(
  subject: string,
  key: string,
  draft: Draft | null,
) {
  const store = useStore();
  const kept = useRef<{ subject: string; key: string }>(null);

  const keep = useStableCallback((text: string | null) => {
    const last = kept.current;
    if (text !== null) {
      void keepDraft(store, key, text);
    }
    if (last?.subject === subject && (text === null || last.key !== key)) {
      void keepDraft(store, last.key, null);
    }
    kept.current = text === null ? null : { subject, key };
  });

  const text = draft && JSON.stringify(draft);
  useEffect(() => keep(text), [keep, subject, key, text]);

  return () => keep(null);
}
