import { FigureField } from '../../../shared/ui/components/form';
import type { DayFormViewModel } from '../hooks/useDayForm';

export function RevenueRateField({
  vm: { plan, bind },
}: {
  vm: DayFormViewModel;
}) {
  return (
    <FigureField
      label="Revenue rate"
      suffix={`${plan.currency}/${plan.unit}`}
      {...bind('revenueRate')}
    />
  );
}
