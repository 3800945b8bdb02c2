import { useState } from 'react';
import { costCrew } from '../../../shared/domain/costing';
import { isPastMaxAmount } from '../../../shared/domain/limits';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { type LineEditor, useLineEditor } from '../../lines';
import type { CostedPlan } from '../application/loadCostedPlan';
import { saveLine } from '../application/saveLines';
import { describeImpact, type Impact } from '../domain/describeTargets';
import type { SheetJob } from './useCrewDetail';
import { useRateOffer } from './useRateOffer';
import { useRemoveResource } from './useRemoveResource';

export interface ResourceSheetViewModel {
  editor: LineEditor;
  /** Counted from 1. */
  position: number;
  hasNext: boolean;
  impact: Impact;
  canSave: boolean;
  save(): void;
  remove(): void;
}

export function useResourceSheet(
  plan: CostedPlan,
  job: SheetJob,
  onClose: () => void,
): ResourceSheetViewModel {
  const store = useStore();
  const removeResource = useRemoveResource();
  const offerRate = useRateOffer();
  const [position, setPosition] = useState(1);
  const resource = job.lines[position - 1];
  const hasNext = position < job.lines.length;

  const editor = useLineEditor({
    line: resource,
    denomination: plan.crew,
    onClose,
    tryOut(line) {
      const totals = costCrew(plan.crew, [
        ...plan.resources.filter(other => other.id !== resource?.id),
        line,
      ]);
      return isPastMaxAmount(totals.fixedDailyCost) ? null : { line, totals };
    },
  });

  const moveOn = () => (hasNext ? setPosition(position + 1) : onClose());

  const action = useAction(async (what: 'save' | 'remove') => {
    if (what === 'remove' && resource) {
      await removeResource(resource);
      moveOn();
    } else if (editor.outcome) {
      const after = await saveLine(store, plan, editor.outcome.line, resource);
      moveOn();
      if (resource) {
        await offerRate({ crew: plan.crew, before: resource, after });
      }
    }
  });

  return {
    editor,
    position,
    hasNext,
    impact: describeImpact(plan, editor.outcome?.totals ?? null),
    canSave: editor.outcome !== null && !action.isPending,
    save: () => action.run('save'),
    remove: () => action.run('remove'),
  };
}
