import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../../shared/ui/components/Button';
import { FigureField } from '../../../shared/ui/components/form';
import { ActionRow } from '../../../shared/ui/components/Row';
import {
  Header,
  Loaded,
  Screen,
  ScreenScroll,
} from '../../../shared/ui/components/screen';
import { Section } from '../../../shared/ui/components/Section';
import type { ScreenProps } from '../../../shared/ui/routes';
import { CrewFields } from '../components/CrewFields';
import {
  type EditableCrew,
  useEditableCrew,
  useEditCrew,
} from '../hooks/useEditCrew';

const TITLE = 'Edit crew';

export function EditCrewScreen({ route }: ScreenProps<'EditCrew'>) {
  return (
    <Loaded title={TITLE} query={useEditableCrew(route.params.crewId)}>
      {editable => <EditCrew {...editable} />}
    </Loaded>
  );
}

function EditCrew(editable: EditableCrew) {
  const vm = useEditCrew(editable);
  const { crew, hasDays } = editable;
  return (
    <Screen
      header={<Header title={TITLE} subtitle={crew.operationName} />}
      buttons={
        <Button label="Save" isDisabled={!vm.canSave} onPress={vm.save} />
      }
    >
      <ScreenScroll>
        <CrewFields vm={vm} operationId={crew.operationId} hasDays={hasDays} />
        <FigureField
          label="Profit target"
          suffix="% of revenue"
          placeholder="Optional"
          hint="Also shows the output that earns it"
          {...vm.bind('profitTarget')}
        />
        <Section title="This crew">
          <ActionRow
            icon={Copy}
            title="Duplicate crew"
            detail="Copies its resources, but none of its days"

            onPress={vm.duplicate}
          />
          <ActionRow
            icon={hasDays ? Archive : Trash}
            colour="loss"
            title="Remove crew"
            detail={
              hasDays
                ? 'Archives it, and keeps its days for Reports'
                : 'Deletes it, as it has no days'
            }

            onPress={vm.remove}
          />
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
