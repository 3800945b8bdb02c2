import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatDay } from '../../../shared/domain/dates';
import { Button } from '../../../shared/ui/components/Button';
import { Notice } from '../../../shared/ui/components/Notice';
import { Header, Loaded } from '../../../shared/ui/components/screen';
import { useToday } from '../../../shared/ui/hooks/useToday';
import type { ScreenProps } from '../../../shared/ui/routes';
import { describeRate } from '../../lines';
import { DayFormView } from '../components/DayFormView';
import {
  type Correction,
  type EditDayViewModel,
  useCorrection,
  useEditDay,
} from '../hooks/useEditDay';
import { format } from '../../../shared/domain/format';

const TITLE = 'Edit day';

export function EditDayScreen({ route }: ScreenProps<'EditDay'>) {
  return (
    <Loaded title={TITLE} query={useCorrection(route.params.dayId)}>
      {correction => <EditDay {...correction} />}
    </Loaded>
  );
}

function EditDay(correction: Correction) {
  const today = useToday();
  const vm = useEditDay(correction);
  const save = () => vm.save(vm.leave);
  return (
    <DayFormView
      vm={vm}
      header={
        <Header
          title={TITLE}
          subtitle={`${correction.crew.name} · ${formatDay(vm.values.date, today)}`}
        />
      }
      buttons={<Button label="Save" isDisabled={!vm.canSave} onPress={save} />}
      onSubmit={save}
      notice={vm.reading.preview?.isIncomplete && <UnpricedNotice vm={vm} />}
    />
  );
}

function UnpricedNotice({
  vm: { presentFigures, applyPresentFigures, plan },
}: {
  vm: EditDayViewModel;
}) {
  const offers = presentFigures.map(
    line =>
      `${line.description}: ${line.isOff ? 'no longer used' : `${format.figure(line.quantity)} × ${describeRate(line, plan)}`}`,
  );
  return (
    <Notice
      tone="attention"
      icon={TriangleAlert}
      title="Some lines of this day need a rate"
      detail={
        offers.join('\n') ||
        'Price them, or switch them off, under Changes for this day.'
      }
    >
      {offers.length > 0 && (
        <Button
          kind="secondary"
          label="Use the crew's present figures"
          onPress={applyPresentFigures}
        />
      )}
    </Notice>
  );
}
