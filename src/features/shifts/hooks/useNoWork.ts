import { groupedBy } from '../../../shared/domain/collections';
import type { Crew } from '../../../shared/domain/crew';
import { type LocalDate, readShiftDate } from '../../../shared/domain/dates';
import type { DayResult, LostReason } from '../../../shared/domain/day';
import { sumCents } from '../../../shared/domain/exact';
import { AMOUNT_TOO_LARGE, readFigure } from '../../../shared/domain/figures';
import { format } from '../../../shared/domain/format';
import type { Problems } from '../../../shared/domain/reading';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { type Form, useForm } from '../../../shared/ui/hooks/useForm';
import { useLeaveGuard } from '../../../shared/ui/hooks/useLeaveGuard';
import { type Query, useQuery } from '../../../shared/ui/hooks/useQuery';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useToast } from '../../../shared/ui/hooks/useToast';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { loadRound } from '../application/loadRound';
import { saveResults } from '../application/saveResults';
import { newDayForm } from '../domain/dayForm';
import { planOfCrew } from '../domain/dayPlan';
import { type DayReading, readDayForm } from '../domain/readDayForm';
import { useConfirmReplace } from './useConfirmReplace';

interface NoWorkForm {
  date: LocalDate;
  lostReason: LostReason | null;
  hoursWorked: string;
  /** By crew id, where the user changed a tick. */
  ticks: Record<string, boolean>;
}

export interface NoWorkViewModel {
  query: Query<unknown>;
  form: Form<NoWorkForm>;
  problems: Problems<NoWorkForm>;
  crews: {
    crew: Crew;
    hasResult: boolean;
    isTicked: boolean;
    reading: DayReading;
  }[];
  tickedCount: number;
  /** One amount for each currency; empty while it cannot be worked out. */
  cost: string;
  isIncomplete: boolean;
  canSave: boolean;
  save(): void;
}

function describeCost(days: DayResult[]): string {
  return [...groupedBy(days, day => day.currency)]
    .map(([currency, group]) =>
      format.money(sumCents(group.map(day => day.totalCost)), currency),
    )
    .join(' and ');
}

export function useNoWork(): NoWorkViewModel {
  const store = useStore();
  const today = useToday();
  const showToast = useToast();
  const confirmReplace = useConfirmReplace();
  const form = useForm<NoWorkForm>(() => ({
    date: today,
    lostReason: null,
    hoursWorked: '0',
    ticks: {},
  }));
  const leave = useLeaveGuard(form.isChanged);
  const { ticks, ...entry } = form.values;
  const { date } = entry;
  const query = useQuery(loadRound, date);

  const crews = (query.data ?? []).map(round => {
    const plan = planOfCrew(round);
    const reading = readDayForm(
      plan,
      { ...newDayForm(plan, date), ...entry, production: '0', isNoWork: true },
      today,
    );
    return {
      ...round,
      isTicked: ticks[round.crew.id] ?? !round.hasResult,
      reading,
    };
  });
  const readings = crews
    .filter(crew => crew.isTicked)
    .map(crew => crew.reading);
  const previews = readings.flatMap(reading => reading.preview ?? []);
  const results = readings.flatMap(reading => reading.result ?? []);
  const cost =
    previews.length === readings.length ? describeCost(previews) : '';
  const isIncomplete = previews.some(day => day.isIncomplete);

  const save = useAction(async () => {
    if (await saveResults(store, { date, results, confirmReplace })) {
      showToast({
        text: `No work saved for ${format.count(results.length, 'crew')}, costing ${cost}`,
        isIncomplete,
      });
      leave();
    }
  });

  return {
    query,
    form,
    problems: {
      date: readShiftDate(date, today).problem,
      hoursWorked: readings.some(reading => reading.isTooLarge)
        ? AMOUNT_TOO_LARGE
        : readFigure(entry.hoursWorked, 'hours', 'h').problem,
    },
    crews,
    tickedCount: readings.length,
    cost,
    isIncomplete,
    canSave:
      query.isCurrent &&
      results.length > 0 &&
      results.length === readings.length &&
      !save.isPending,
    save: save.run,
  };
}
