import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { asPlanned, type DayLine, isChanged } from '../../../shared/domain/day';
import { Button } from '../../../shared/ui/components/Button';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { LineSheet, useLineEditor } from '../../lines';
import { withChange, withoutChange } from '../domain/lineChanges';
import { readDayForm } from '../domain/readDayForm';
import type { ExtraSheetProps } from './ExtraSheet';
import { LiveStrip } from './LivePreview';

/** Changes one line for this day only. Without a line it adds a one-off. */
export function DayLineSheet({
  vm,
  line,
  onClose,
}: ExtraSheetProps & { line?: DayLine }) {
  const { plan, values } = vm;
  const today = useToday();
  const [id] = useState(() => line?.id ?? uuid());

  const editor = useLineEditor({
    line,
    denomination: plan,
    onClose,
    tryOut(edited) {
      const changedLines = withChange(plan, values.changedLines, {
        ...(line ?? asPlanned(id, edited)),
        ...edited,
      });
      const reading = readDayForm(plan, { ...values, changedLines }, today);
      return reading.isTooLarge ? null : { changedLines, reading };
    },
  });

  function apply(changedLines: DayLine[] | undefined) {
    if (changedLines) {
      vm.update({ changedLines });
      onClose();
    }
  }
  const done = () => apply(editor.outcome?.changedLines);

  return (
    <LineSheet
      editor={editor}
      title={line && !line.isOneOff ? 'Change line' : 'One-off line'}
      subtitle="For this day only"
      isForDay
      onSubmit={done}
      status={<LiveStrip reading={editor.outcome?.reading ?? vm.reading} />}
      buttons={
        <>
          {line && isChanged(line) && (
            <Button
              label={line.isOneOff ? 'Remove' : 'Reset'}
              kind="secondary"
              onPress={() => apply(withoutChange(values.changedLines, id))}
            />
          )}
          <Button label="Done" isDisabled={!editor.outcome} onPress={done} />
        </>
      }
    />
  );
}
