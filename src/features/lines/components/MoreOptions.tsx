import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { takesOvertime, takesStandby } from '../../../shared/domain/line';
import { Button } from '../../../shared/ui/components/Button';
import { FieldPair, FigureField } from '../../../shared/ui/components/form';
import { rateSuffix } from '../domain/describeLine';
import type { LineEditor } from '../hooks/useLineEditor';

/** Overtime and standby, out of the way until they are asked for or in use. */
export function MoreOptions({
  editor: { form, bind, denomination },
}: {
  editor: LineEditor;
}) {
  const { overtimeAfter, overtimeRate, standbyRate } = form.values;
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && overtimeAfter + overtimeRate + standbyRate !== '') {
    setIsOpen(true);
  }
  const perHour = rateSuffix('per_hour', denomination);

  if (!takesOvertime(form.values) && !takesStandby(form.values)) {
    return null;
  }
  if (!isOpen) {
    return (
      <Button
        label="More options"
        kind="link"
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return takesStandby(form.values) ? (
    <FigureField
      label="Standby rate"
      suffix={perHour}
      hint="Charged in place of the rate for hours lost"
      {...bind('standbyRate')}
    />
  ) : (
    <FieldPair>
      <FigureField
        label="Overtime after"
        suffix="h"
        {...bind('overtimeAfter')}
      />
      <FigureField
        label="Overtime rate"
        suffix={perHour}
        {...bind('overtimeRate')}
      />
    </FieldPair>
  );
}
