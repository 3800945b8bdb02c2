import { useCallback, useMemo, useState } from 'react';
import type { Store } from '../../../shared/application/ports/Store';
import type { CrewPlan } from '../../../shared/domain/crew';
import type { LocalDate } from '../../../shared/domain/dates';
import { useAttempt } from '../../../shared/ui/hooks/useAction';
import {
  DISCARD_CHANGES,
  useConfirm,
} from '../../../shared/ui/hooks/useConfirm';
import { type Query, useQuery } from '../../../shared/ui/hooks/useQuery';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { type Drafts, loadDrafts } from '../application/drafts';
import { loadRound } from '../application/loadRound';
import { planOfCrew } from '../domain/dayPlan';
import { type DayFormViewModel, useDayForm } from './useDayForm';

/** The crews that lacked a result on the date when the walk began. */
export interface Walk {
  date: LocalDate;
  crews: CrewPlan[];
  drafts: Drafts;
}

export interface WalkViewModel extends Walk {
  index: number;
  /** Changes whenever the form must start afresh. */
  turn: number;
  advance(): void;
  /** `typed.onStay` is called if that crew is still the one on show. */
  rebuild(date: LocalDate, typed?: { crewId: string; onStay(): void }): void;
}

async function loadWalk(store: Store, date: LocalDate): Promise<Walk> {
  const [round, drafts] = await Promise.all([
    loadRound(store, date),
    loadDrafts(store),
  ]);
  return { date, crews: round.filter(entry => !entry.hasResult), drafts };
}

export function useTodaysWalk(): Query<Walk> {
  const today = useToday();
  return useQuery(
    useCallback((store: Store) => loadWalk(store, today), [today]),
  );
}

export function useResultsWalk(first: Walk): WalkViewModel {
  const store = useStore();
  const attempt = useAttempt('Could not load that date, try again');
  const [state, setState] = useState({ ...first, index: 0, turn: 0 });

  return {
    ...state,
    advance: () =>
      setState(last => ({
        ...last,
        index: last.index + 1,
        turn: last.turn + 1,
      })),

    rebuild: (date, typed) =>
      attempt(async () => {
        const walk = await loadWalk(store, date);
        // A figure typed before the date was changed stays with its crew, which goes first.
        const staying = walk.crews.find(
          ({ crew }) => crew.id === typed?.crewId,
        );
        const crews = staying
          ? [...new Set([staying, ...walk.crews])]
          : walk.crews;
        setState(last => ({
          ...walk,
          crews,
          index: 0,
          turn: last.turn + (staying ? 0 : 1),
        }));
        if (staying) {
          typed?.onStay();
        }
      }),
  };
}

export interface WalkStepViewModel extends DayFormViewModel {
  isLast: boolean;
  moveOn(): void;
  skip(): void;
  changeDate(date: LocalDate): void;
}

export function useWalkStep(
  walk: WalkViewModel,
  current: CrewPlan,
): WalkStepViewModel {
  const confirm = useConfirm();
  const plan = useMemo(() => planOfCrew(current), [current]);
  const model = useDayForm({
    plan,
    date: walk.date,
    drafts: walk.drafts,
    subject: String(walk.turn),
  });
  const isLast = walk.index === walk.crews.length - 1;
  const moveOn = () => (isLast ? model.leave() : walk.advance());

  return {
    ...model,
    isLast,
    moveOn,

    async skip() {
      if (!model.isChanged || (await confirm(DISCARD_CHANGES))) {
        model.dropDraft();
        moveOn();
      }
    },

    changeDate: date =>
      walk.rebuild(
        date,
        model.isChanged
          ? { crewId: plan.crewId, onStay: () => model.update({ date }) }
          : undefined,
      ),
  };
}
