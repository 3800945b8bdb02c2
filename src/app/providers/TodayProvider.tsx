import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toLocalDate } from '../../shared/domain/dates';
import { TodayContext } from '../../shared/ui/hooks/useToday';

// Catches midnight, and a changed clock or time zone, while the app stays in front.
const CHECK_EVERY_MS = 30_000;

const readToday = () => toLocalDate(new Date());

export function TodayProvider({ children }: { children: ReactNode }) {
  const [today, setToday] = useState(readToday);

  useEffect(() => {
    const refresh = () => setToday(readToday());
    const subscription = AppState.addEventListener('change', refresh);
    const timer = setInterval(refresh, CHECK_EVERY_MS);
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}
