import { useMemo } from 'react';
import type { Store } from '../../../shared/application/ports/Store';
import type { Denomination, Resource } from '../../../shared/domain/crew';
import type { EditedLine } from '../../../shared/domain/day';
import { AMOUNT_TOO_LARGE } from '../../../shared/domain/figures';
import type { Line } from '../../../shared/domain/line';
import { isSameThing } from '../../../shared/domain/sameRate';
import {
  DISCARD_CHANGES,
  useConfirm,
} from '../../../shared/ui/hooks/useConfirm';
import {
  type Bind,
  binder,
  type Form,
  useForm,
} from '../../../shared/ui/hooks/useForm';
import { useQuery } from '../../../shared/ui/hooks/useQuery';
import { collectKnownRates, suggestLines } from '../domain/knownRates';
import {
  type LineField,
  type LineForm,
  readLineForm,
  toLineForm,
} from '../domain/lineForm';

interface Options<Outcome> {
  /** Absent for a new line. A different id starts the form afresh. */
  line?: Partial<EditedLine> & { id: string };
  denomination: Denomination;
  /** What the line would lead to, or null if that passes the largest amount. */
  tryOut(line: EditedLine): Outcome | null;
  onClose(): void;
}

export interface LineEditor<Outcome = unknown> {
  subject: string | undefined;
  denomination: Denomination;
  form: Form<LineForm>;
  bind: Bind<LineField>;
  /** Null while the form is invalid. */
  outcome: Outcome | null;
  isPlaceholder: boolean;
  /** Priced lines that match the description being typed. */
  suggestions: Resource[];
  /** What this placeholder last cost in any crew. */
  lastRate: Resource | undefined;
  adopt(line: Line): void;
  /** Closes, asking first if anything was typed. */
  close(): void;
}

async function loadKnownRates(store: Store, wanted: Denomination) {
  return collectKnownRates(
    await store.listCrews(),
    await store.listResources(),
    wanted,
  );
}

export function useLineEditor<Outcome>({
  line,
  denomination,
  tryOut,
  onClose,
}: Options<Outcome>): LineEditor<Outcome> {
  const { unit, currency } = denomination;
  const confirm = useConfirm();
  const form = useForm(() => toLineForm(line ?? {}), line?.id);
  const { description, rate } = form.values;

  const { data: known } = useQuery(loadKnownRates, { unit, currency });
  const isRenamed = description !== (line?.description ?? '');
  const matches = useMemo(
    () => (isRenamed ? suggestLines(known ?? [], description) : []),
    [isRenamed, known, description],
  );

  const { value, problems } = readLineForm(form.values, currency);
  const outcome = value && tryOut(value);

  return {
    subject: line?.id,
    denomination,
    form,
    bind: binder<LineField>(
      form,
      value && !outcome ? { rate: AMOUNT_TOO_LARGE } : problems,
    ),
    outcome,
    isPlaceholder: line?.needsRate ?? false,
    suggestions: rate === '' ? matches : [],
    lastRate:
      rate === '' && !isRenamed
        ? known?.find(other => isSameThing(other, form.values))
        : undefined,

    adopt(priced) {
      // How many there are is this crew's own business.
      const { quantity, hours, used, ...terms } = toLineForm(priced);
      form.update(terms);
    },

    async close() {
      if (!form.isChanged || (await confirm(DISCARD_CHANGES))) {
        onClose();
      }
    },
  };
}
