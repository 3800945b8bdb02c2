import type { ReactNode } from 'react';
import { formatDay, type LocalDate } from '../../../shared/domain/dates';
import { Header } from '../../../shared/ui/components/screen';
import { useToday } from '../../../shared/ui/hooks/useToday';

export const RESULT_TITLE = 'Shift result';

/** Names the date whenever it is not today. */
export function ResultHeader({
  about,
  date,
  action,
}: {
  about: string[];
  date: LocalDate;
  action?: ReactNode;
}) {
  const today = useToday();
  const parts = date === today ? about : [...about, formatDay(date, today)];
  return (
    <Header
      title={RESULT_TITLE}
      subtitle={parts.join(' · ')}
      isSubtitleKey
      action={action}
    />
  );
}
