import type { ReactNode } from 'react';
import { Button } from '../../../shared/ui/components/Button';
import { Sheet } from '../../../shared/ui/components/screen';
import type { DayFormViewModel } from '../hooks/useDayForm';
import { type Extra, EXTRAS } from './ExtraRows';
import { LiveStrip } from './LivePreview';

export interface ExtraSheetProps {
  vm: DayFormViewModel;
  onClose(): void;
}

/** These sheets write straight into the day's form, so closing one loses nothing. */
export function ExtraSheet({
  extra,
  vm: { reading },
  onClose,
  children,
}: ExtraSheetProps & { extra: Extra; children: ReactNode }) {
  const { title, isValid } = EXTRAS[extra];
  return (
    <Sheet
      title={title}
      status={<LiveStrip reading={reading} />}
      buttons={
        <Button label="Done" isDisabled={!isValid(reading)} onPress={onClose} />
      }
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}
