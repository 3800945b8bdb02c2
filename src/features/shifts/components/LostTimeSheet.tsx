import { FigureField } from '../../../shared/ui/components/form';
import { Notice } from '../../../shared/ui/components/Notice';
import { spellOutHours } from '../domain/describeExtras';
import { ExtraSheet, type ExtraSheetProps } from './ExtraSheet';
import { ReasonChoice } from './ReasonChoice';

export function LostTimeSheet({ vm, onClose }: ExtraSheetProps) {
  const { preview, problems } = vm.reading;
  const isNoWork = preview?.isNoWork ?? false;
  return (
    <ExtraSheet extra="lostTime" vm={vm} onClose={onClose}>
      {!isNoWork && (
        <FigureField label="Hours lost" suffix="h" {...vm.bind('lostHours')} />
      )}
      <ReasonChoice
        value={vm.values.lostReason}
        message={problems.lostReason?.message}
        onChange={lostReason => vm.update({ lostReason })}
      />
      {isNoWork ? (
        <Notice
          tone="accent"
          title="The whole shift is lost"
          detail="Enter a production to make this a working day."
        />
      ) : (
        <Notice
          tone="accent"
          title={preview ? spellOutHours(preview) : 'Lost hours are still paid'}
          detail="Leave Hours worked as the hours paid, lost ones included."
        />
      )}
    </ExtraSheet>
  );
}
