import { useMemo, useState } from 'react';
import { loadPlan } from '../../../shared/application/loadPlans';
import type { CrewPlan } from '../../../shared/domain/crew';
import type { LocalDate } from '../../../shared/domain/dates';
import { useAttempt } from '../../../shared/ui/hooks/useAction';
import {
  DISCARD_CHANGES,
  useConfirm,
} from '../../../shared/ui/hooks/useConfirm';
import {
  type Query,
  useQuery,
  useStartingData,
} from '../../../shared/ui/hooks/useQuery';
import { useReadAhead } from '../../../shared/ui/hooks/useReadAhead';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useStableCallback } from '../../../shared/ui/hooks/useStableCallback';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { loadWalk, type Walk } from '../application/loadWalk';
import { planOfCrew } from '../domain/dayPlan';
import { type DayFormViewModel, useDayForm } from './useDayForm';

export interface WalkViewModel extends Walk {
  index: number;
  /** Changes whenever the form must start afresh. */
  turn: number;
  advance(): void;
  rebuild(date: LocalDate, form?: DayFormViewModel): void;
}

const ALREADY_ENTERED = {
  ...DISCARD_CHANGES,
  message:
    'This crew already has a result on that date, so what you typed for it cannot go there.',
};

export function useWalkAhead(): void {
  useReadAhead(loadWalk, useToday());
}

export function useTodaysWalk(): Query<Walk> {
  const today = useToday();
  return useStartingData(loadWalk, today);
}

export function useResultsWalk(first: Walk): WalkViewModel {
  const store = useStore();
  const confirm = useConfirm();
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

    rebuild: (date, form) =>
      attempt(async () => {
        const walk = await loadWalk(store, date);
        const typedFor =
          form?.isChanged &&
          walk.crews.find(({ crew }) => crew.id === form.plan.crewId);
        if (typedFor) {
          // What was typed stays with its crew, which goes first.
          const crews = [...new Set([typedFor, ...walk.crews])];
          if (await form.changeDate(date)) {
            setState(last => ({ ...last, ...walk, crews, index: 0 }));
          }
        } else if (!form?.isChanged || (await confirm(ALREADY_ENTERED))) {
          form?.dropDraft();
          setState(last => ({ ...walk, index: 0, turn: last.turn + 1 }));
        }
      }),
  };
}

export interface WalkStepViewModel extends DayFormViewModel {
  isLast: boolean;
  moveOn(): void;
  skip(): void;
  moveWalkTo(date: LocalDate): void;
}

export function useWalkStep(
  walk: WalkViewModel,
  current: CrewPlan,
): WalkStepViewModel {
  const confirm = useConfirm();
  // A toast's Undo or Apply to all can change the crew after the walk has begun.
  const { data, isCurrent } = useQuery(loadPlan, current.crew.id);
  const present = (isCurrent && data) || current;
  const plan = useMemo(() => planOfCrew(present), [present]);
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

    skip: useStableCallback(async () => {
      if (!model.isChanged || (await confirm(DISCARD_CHANGES))) {
        model.dropDraft();
        moveOn();
      }
    }),

    moveWalkTo: date => walk.rebuild(date, model),
  };
}
