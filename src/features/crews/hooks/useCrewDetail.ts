import { useCallback, useState } from 'react';
import type { Resource } from '../../../shared/domain/crew';
import { MAX_CREW_LINES } from '../../../shared/domain/limits';
import { useAttempt } from '../../../shared/ui/hooks/useAction';
import { type Query, useQuery } from '../../../shared/ui/hooks/useQuery';
import { useStableCallback } from '../../../shared/ui/hooks/useStableCallback';
import { useToast } from '../../../shared/ui/hooks/useToast';
import { useHistoryAhead } from '../../history';
import { type CostedPlan, loadCostedPlan } from '../application/loadCostedPlan';
import { CREW_IS_FULL } from '../application/saveLines';
import { useRemoveResource } from './useRemoveResource';

/** The lines that the sheet goes through: none to add one, several to price them. */
export interface SheetJob {
  lines: Resource[];
  isPricing: boolean;
}

export interface CrewDetailViewModel {
  query: Query<CostedPlan | null>;
  job: SheetJob | null;
  add(): void;
  edit(resource: Resource): void;
  priceAll(): void;
  remove(resource: Resource): void;
  closeSheet(): void;
}

export function useCrewDetail(crewId: string): CrewDetailViewModel {
  const query = useQuery(loadCostedPlan, crewId);
  useHistoryAhead(crewId);
  const [job, setJob] = useState<SheetJob | null>(null);
  const showToast = useToast();
  const attempt = useAttempt();
  const removeResource = useRemoveResource();
  const resources = query.data?.resources ?? [];

  return {
    query,
    job,
    add: () =>
      resources.length < MAX_CREW_LINES
        ? setJob({ lines: [], isPricing: false })
        : showToast({ text: CREW_IS_FULL, isError: true }),
    edit: useCallback(
      resource => setJob({ lines: [resource], isPricing: false }),
      [],
    ),
    priceAll: () =>
      setJob({
        lines: resources.filter(line => line.needsRate),
        isPricing: true,
      }),
    remove: useStableCallback(resource =>
      attempt(() => removeResource(resource)),
    ),
    closeSheet: () => setJob(null),
  };
}
