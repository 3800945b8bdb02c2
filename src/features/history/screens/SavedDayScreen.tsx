import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { describeWork } from '../../../shared/domain/describeDay';
import { Button, IconButton } from '../../../shared/ui/components/Button';
import {
  MovedTarget,
  VerdictStrip,
} from '../../../shared/ui/components/DayVerdict';
import { NoteField } from '../../../shared/ui/components/form';
import { Notice } from '../../../shared/ui/components/Notice';
import { ProfitCard } from '../../../shared/ui/components/ProfitCard';
import {
  Header,
  Loaded,
  Screen,
  ScreenScroll,
} from '../../../shared/ui/components/screen';
import { useAppNavigation } from '../../../shared/ui/hooks/useAppNavigation';
import type { ScreenProps } from '../../../shared/ui/routes';
import { Breakdown, Why } from '../components/Breakdown';
import {
  type OpenedDay,
  useOpenedDay,
  useSavedDay,
} from '../hooks/useSavedDay';

export function SavedDayScreen({ route }: ScreenProps<'SavedDay'>) {
  return (
    <Loaded title="Saved day" query={useOpenedDay(route.params.dayId)}>
      {opened => <SavedDay {...opened} />}
    </Loaded>
  );
}

function SavedDay(opened: OpenedDay) {
  const navigation = useAppNavigation();
  const vm = useSavedDay(opened);
  const { day, crewName, costing } = opened;
  const correct = costing ? (
    <Button
      label="Edit day"
      onPress={() => navigation.navigate('EditDay', { dayId: day.id })}
    />
  ) : (
    <Button
      label="Enter this day again"
      onPress={() =>
        navigation.replace('ShiftResult', {
          crewId: day.crewId,
          date: day.date,
        })
      }
    />
  );

  return (
    <Screen
      header={
        <Header
          title={vm.title}
          subtitle={`${crewName} · ${describeWork(day)}`}
          action={
            <IconButton
              label="Delete day"
              icon={Trash}
              onPress={vm.deleteDay}
            />
          }
        />
      }
      buttons={
        vm.isNoteChanged ? (
          <Button
            label="Save note"
            isDisabled={!vm.canSaveNote}
            onPress={vm.saveNote}
          />
        ) : (
          correct
        )
      }
    >
      <ScreenScroll>
        <ProfitCard
          label="Profit"
          amounts={day}
          currency={day.currency}
          isIncomplete={day.isIncomplete}
          strip={<VerdictStrip day={day} />}
        >
          {costing && <MovedTarget day={costing.day} />}
        </ProfitCard>
        {costing ? (
          <Why {...costing} />
        ) : (
          <Notice
            tone="attention"
            icon={TriangleAlert}
            title="This day's lines cannot be read"
            detail="Its totals are safe, and still count in Reports and the CSV."
          />
        )}
        <NoteField {...vm.note} />
        {costing && <Breakdown {...costing} />}
      </ScreenScroll>
    </Screen>
  );
}
