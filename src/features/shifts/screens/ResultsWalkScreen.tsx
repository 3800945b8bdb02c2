import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { CrewPlan } from '../../../shared/domain/crew';
import { Button } from '../../../shared/ui/components/Button';
import { EmptyState } from '../../../shared/ui/components/EmptyState';
import { DateField } from '../../../shared/ui/components/form';
import {
  Loaded,
  Screen,
  ScreenScroll,
} from '../../../shared/ui/components/screen';
import { useAnnouncement } from '../../../shared/ui/hooks/useAnnouncement';
import type { Walk } from '../application/loadWalk';
import { DayFormView } from '../components/DayFormView';
import { RESULT_TITLE, ResultHeader } from '../components/ResultHeader';
import {
  useResultsWalk,
  useTodaysWalk,
  useWalkStep,
  type WalkViewModel,
} from '../hooks/useResultsWalk';

export function ResultsWalkScreen() {
  return (
    <Loaded title={RESULT_TITLE} query={useTodaysWalk()}>
      {first => <ResultsWalk {...first} />}
    </Loaded>
  );
}

function ResultsWalk(first: Walk) {
  const walk = useResultsWalk(first);
  const current = walk.crews[walk.index];
  return current ? (
    <WalkStep walk={walk} current={current} />
  ) : (
    <Screen header={<ResultHeader about={[]} date={walk.date} />}>
      <ScreenScroll>
        <EmptyState
          icon={CircleCheck}
          title="Every crew has a result"
          message="Choose another date to enter the crews that lack it."
        >
          <DateField
            label="Date"
            value={walk.date}
            onChange={date => walk.rebuild(date)}
          />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

function WalkStep({
  walk,
  current,
}: {
  walk: WalkViewModel;
  current: CrewPlan;
}) {
  const vm = useWalkStep(walk, current);
  const about = [
    current.crew.name,
    `crew ${walk.index + 1} of ${walk.crews.length}`,
  ];
  const saveAndMoveOn = () => vm.save(vm.moveOn);
  useAnnouncement(about.join(', '));

  return (
    <DayFormView
      vm={vm}
      header={
        <ResultHeader
          about={about}
          date={vm.values.date}
          action={
            <Button
              kind="link"
              label="Skip"
              ignoresDoubleTap
              onPress={vm.skip}
            />
          }
        />
      }
      buttons={
        <>
          {!vm.isLast && (
            <Button
              label="Save"
              kind="secondary"
              isDisabled={!vm.canSave}
              onPress={() => vm.save(vm.leave)}
            />
          )}
          <Button
            label={vm.isLast ? 'Save' : 'Save and next'}
            isDisabled={!vm.canSave}
            onPress={saveAndMoveOn}
          />
        </>
      }
      onSubmit={saveAndMoveOn}
      onDateChange={vm.moveWalkTo}
      crewChangedAt={current.crew.planChangedAt}
    />
  );
}
