import { Button } from '../../../shared/ui/components/Button';
import {
  Header,
  Loaded,
  Screen,
  ScreenScroll,
} from '../../../shared/ui/components/screen';
import type { ScreenProps } from '../../../shared/ui/routes';
import { CrewFields } from '../components/CrewFields';
import {
  type CrewTemplate,
  useCrewTemplate,
  useNewCrew,
} from '../hooks/useNewCrew';

const TITLE = 'New crew';

export function NewCrewScreen({ route }: ScreenProps<'NewCrew'>) {
  return (
    <Loaded title={TITLE} query={useCrewTemplate(route.params)}>
      {template => <NewCrew {...template} />}
    </Loaded>
  );
}

function NewCrew(template: CrewTemplate) {
  const vm = useNewCrew(template);
  return (
    <Screen
      header={<Header title={TITLE} subtitle={template.subtitle} />}
      buttons={
        <Button label="Save" isDisabled={!vm.canSave} onPress={vm.save} />
      }
    >
      <ScreenScroll>
        <CrewFields vm={vm} operationId={template.operationId} isNew />
      </ScreenScroll>
    </Screen>
  );
}
