import {
  LOST_REASON_LABELS,
  LOST_REASONS,
  type LostReason,
} from '../../../shared/domain/day';
import { Choice, FieldFrame } from '../../../shared/ui/components/form';

interface Props {
  value: LostReason | null;
  onChange(reason: LostReason): void;
  message?: string;
}

export function ReasonChoice({ message, ...choice }: Props) {
  return (
    <FieldFrame label="Reason" message={message}>
      <Choice
        label="Reason"
        options={LOST_REASONS}
        labelOf={reason => LOST_REASON_LABELS[reason]}
        {...choice}
      />
    </FieldFrame>
  );
}
