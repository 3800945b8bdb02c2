import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import type { LocalDate } from '../../../shared/domain/dates';
import {
  DateField,
  type FieldHandle,
  FieldPair,
  FigureField,
  NoteField,
} from '../../../shared/ui/components/form';
import { Screen, ScreenScroll } from '../../../shared/ui/components/screen';
import { useIsDrawn } from '../../../shared/ui/hooks/useIsDrawn';
import { createSlots } from '../../../shared/ui/slots';
import type { DayFormViewModel } from '../hooks/useDayForm';
import { ChangesSheet } from './ChangesSheet';
import { type Extra, ExtraRows } from './ExtraRows';
import { IncomeSheet } from './IncomeSheet';
import { LivePreview } from './LivePreview';
import { LostTimeSheet } from './LostTimeSheet';
import { RevenueRateField } from './RevenueRateField';

const SHEETS = {
  changes: ChangesSheet,
  lostTime: LostTimeSheet,
  income: IncomeSheet,
};

const [Slots, Slot] = createSlots<
  'header' | 'production' | 'date' | 'hours' | 'rest' | 'extras' | 'buttons'
>();

interface Props {
  vm: DayFormViewModel;
  header: ReactNode;
  buttons: ReactNode;
  /** What the keyboard's action key does in Production. */
  onSubmit(): void;
  onDateChange?(date: LocalDate): void;
  /** When the crew last changed; absent for a correction, which ignores the crew. */
  crewChangedAt?: string;
  /** Sits under the date. */
  notice?: ReactNode;
}

/** The one form for a new result, a step of the evening walk, and a correction. */
export function DayFormView({
  vm,
  header,
  buttons,
  onSubmit,
  onDateChange,
  crewChangedAt,
  notice,
}: Props) {
  const { values, bind, reading, subject, isCorrection } = vm;
  const isDrawn = useIsDrawn();
  const [extra, setExtra] = useState<Extra | null>(null);
  const ExtraSheet = extra && SHEETS[extra];

  // With its sheet closed, the field that clashes with Hours lost is this one.
  const tooFewHours =
    !extra && reading.problems.lostHours?.isProvoked
      ? reading.problems.lostHours
      : undefined;

  const production = useRef<FieldHandle>(null);
  const [firstSubject] = useState(subject);
  useLayoutEffect(() => {
    if (subject !== firstSubject) {
      production.current?.begin();
    }
  }, [subject, firstSubject]);

  const slots = {
    header: (
      <>
        {header}
        <LivePreview reading={reading} />
      </>
    ),
    production: (
      <FigureField
        ref={production}
        label="Production"
        suffix={vm.plan.unit}
        hint={vm.productionWarning}
        isLarge
        autoFocus={!isCorrection}
        onSubmit={onSubmit}
        {...bind('production')}
      />
    ),
    date: (
      <DateField
        label="Date"
        value={values.date}
        problem={reading.problems.date}
        onChange={onDateChange ?? vm.changeDate}
      />
    ),
    hours: (
      <FigureField
        label="Hours worked"
        suffix="h"
        {...bind('hoursWorked')}
        problem={reading.problems.hoursWorked ?? tooFewHours}
      />
    ),
    rest: (
      <>
        {notice}
        {isCorrection && <RevenueRateField vm={vm} />}
        <NoteField {...bind('note')} />
      </>
    ),
    extras: (
      <ExtraRows vm={vm} crewChangedAt={crewChangedAt} onOpen={setExtra} />
    ),
    buttons,
  };

  return (
    <Slots value={slots}>
      <Screen
        header={<Slot name="header" />}
        buttons={<Slot name="buttons" />}
        sheet={
          ExtraSheet && <ExtraSheet vm={vm} onClose={() => setExtra(null)} />
        }
      >
        <ScreenScroll>
          <Slot name="production" />
          <FieldPair>
            <Slot name="date" />
            <Slot name="hours" />
          </FieldPair>
          <Slot name="rest" />
          {/* At first the keyboard covers these. */}
          {isDrawn && <Slot name="extras" />}
        </ScreenScroll>
      </Screen>
    </Slots>
  );
}
