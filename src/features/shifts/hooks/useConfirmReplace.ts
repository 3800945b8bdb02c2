import { formatDay } from '../../../shared/domain/dates';
import type { DaySummary } from '../../../shared/domain/day';
import { describeWork } from '../../../shared/domain/describeDay';
import { useConfirm } from '../../../shared/ui/hooks/useConfirm';
import { useToday } from '../../../shared/ui/hooks/useToday';

export function useConfirmReplace() {
  const confirm = useConfirm();
  const today = useToday();

  return ([first, ...others]: DaySummary[]) =>
    confirm({
      title: 'Replace existing result for this date?',
      message:
        first && others.length === 0
          ? `${formatDay(first.date, today)} is saved as "${describeWork(first)}". That result and its note will be lost.`
          : `${others.length + 1} of these crews already have one. Those results and their notes will be lost.`,
      confirmLabel: 'Replace',
    });
}
