import { ActivityIndicator } from 'react-native';
import type { Contents } from '../../../shared/application/ports/Vault';
import { formatRange } from '../../../shared/domain/dates';
import { format } from '../../../shared/domain/format';
import { Button } from '../../../shared/ui/components/Button';
import { Dialog } from '../../../shared/ui/components/Dialog';
import { Progress } from '../../../shared/ui/components/Meter';
import { Row } from '../../../shared/ui/components/Row';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import { useAnnouncement } from '../../../shared/ui/hooks/useAnnouncement';
import { useToday } from '../../../shared/ui/hooks/useToday';
import type { RestoreFlow, RestoreStep } from '../hooks/useRestoreFlow';

const TITLES: Record<RestoreStep['name'], string> = {
  directions: 'Open your backup',
  checking: 'Checking the backup',
  comparing: 'Restore this backup?',
  replacing: 'Restoring',
  refused: 'Cannot restore this file',
};

const DIRECTIONS = [
  '1. Find the file that ends in .levelpeg in Files, your drive or your mail.',
  '2. Tap it, or choose Open with, and pick Levelpeg.',
  '3. Levelpeg shows what it holds before anything is replaced.',
].join('\n\n');

/** One dialog for every step: iOS cannot show a new one while another closes. */
export function RestoreDialog({
  step,
  flow,
}: {
  step: RestoreStep;
  flow: RestoreFlow;
}) {
  const title = TITLES[step.name];
  const isFinal = step.name === 'directions' || step.name === 'refused';
  useAnnouncement(title);

  const actions = step.name !== 'replacing' && (
    <>
      <Button
        label={isFinal ? 'OK' : 'Cancel'}
        kind={isFinal ? 'primary' : 'secondary'}
        onPress={flow.cancel}
      />
      {step.name === 'comparing' && (
        <Button label="Replace my data" kind="danger" onPress={flow.replace} />
      )}
    </>
  );

  return (
    <Dialog title={title} actions={actions} onClose={flow.cancel}>
      {step.name === 'directions' && (
        <Text colour="secondary">{DIRECTIONS}</Text>
      )}
      {step.name === 'checking' && (
        <Progress label="Reading every day" fraction={flow.progress} />
      )}
      {step.name === 'comparing' && (
        <>
          <Holdings title="The backup holds" contents={step.incoming} />
          <Holdings title="It will replace" contents={step.present} />
        </>
      )}
      {step.name === 'replacing' && (
        <ActivityIndicator aria-label="Restoring" size="large" />
      )}
      {step.name === 'refused' && (
        <Text colour="secondary">{step.message}</Text>
      )}
    </Dialog>
  );
}

function Holdings({
  title,
  contents,
}: {
  title: string;
  contents: Contents | null;
}) {
  const today = useToday();
  return (
    <Section title={title}>
      {contents ? (
        <Row
          title={`${format.count(contents.crewCount, 'crew')}, ${format.count(contents.dayCount, 'day')}`}
          detail={
            contents.dates ? formatRange(contents.dates, today) : undefined
          }
        />
      ) : (
        <Row
          title="Data that cannot be read"
          detail="Its file is set aside, not deleted"
        />
      )}
    </Section>
  );
}
