import type { Crew } from '../../../shared/domain/crew';
import type { Line } from '../../../shared/domain/line';
import { useAction } from '../../../shared/ui/hooks/useAction';
import {
  type Bind,
  binder,
  type Form,
  useForm,
} from '../../../shared/ui/hooks/useForm';
import { useLeaveGuard } from '../../../shared/ui/hooks/useLeaveGuard';
import {
  type CrewForm,
  type CrewTerms,
  readCrewForm,
} from '../domain/crewForm';

interface Options {
  start(): CrewForm;
  others: Crew[];
  lines: Line[];
  onSave(terms: CrewTerms): Promise<void>;
}

export interface CrewFormViewModel {
  form: Form<CrewForm>;
  bind: Bind<keyof CrewForm>;
  canSave: boolean;
  save(): void;
  leave: ReturnType<typeof useLeaveGuard>;
}

/** What New crew and Edit crew share. */
export function useCrewForm({
  start,
  others,
  lines,
  onSave,
}: Options): CrewFormViewModel {
  const form = useForm(start);
  const leave = useLeaveGuard(form.isChanged);
  const { value: terms, problems } = readCrewForm(form.values, others, lines);
  const save = useAction(async () => {
    if (terms) {
      await onSave(terms);
    }
  });
  return {
    form,
    bind: binder(form, problems),
    canSave: terms !== null && !save.isPending,
    save: save.run,
    leave,
  };
}
