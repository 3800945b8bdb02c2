import { describeWork } from '../../../shared/domain/describeDay';
import { Button } from '../../../shared/ui/components/Button';
import { Split } from '../../../shared/ui/components/layout';
import { Loaded } from '../../../shared/ui/components/screen';
import { Text } from '../../../shared/ui/components/Text';
import { useAppNavigation } from '../../../shared/ui/hooks/useAppNavigation';
import type { ScreenProps } from '../../../shared/ui/routes';
import { DayFormView } from '../components/DayFormView';
import { RESULT_TITLE, ResultHeader } from '../components/ResultHeader';
import { useDayForm } from '../hooks/useDayForm';
import { type NewResult, useShiftResult } from '../hooks/useShiftResult';

export function ShiftResultScreen({ route }: ScreenProps<'ShiftResult'>) {
  return (
    <Loaded title={RESULT_TITLE} query={useShiftResult(route.params)}>
      {start => <ShiftResult {...start} />}
    </Loaded>
  );
}

function ShiftResult({ crew, ...start }: NewResult) {
  const navigation = useAppNavigation();
  const vm = useDayForm(start);
  const { existingDay } = vm;
  const save = () => vm.save(vm.leave);

  return (
    <DayFormView
      vm={vm}
      header={<ResultHeader about={[crew.name]} date={vm.values.date} />}
      buttons={<Button label="Save" isDisabled={!vm.canSave} onPress={save} />}
      onSubmit={save}
      crewChangedAt={crew.planChangedAt}
      notice={
        existingDay && (
          <Split
            end={
              <Button
                kind="link"
                label="Edit that day"
                onPress={() =>
                  navigation.replace('EditDay', { dayId: existingDay.id })
                }
              />
            }
          >
            <Text
              variant="small"
              colour="attention"
            >{`Already saved: ${describeWork(existingDay)}`}</Text>
          </Split>
        )
      }
    />
  );
}
