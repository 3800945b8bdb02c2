import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { formatDay } from '../../../shared/domain/dates';
import { CardBody } from '../../../shared/ui/components/Card';
import { Progress } from '../../../shared/ui/components/Meter';
import { ActionRow } from '../../../shared/ui/components/Row';
import { Section } from '../../../shared/ui/components/Section';
import { useQuery } from '../../../shared/ui/hooks/useQuery';
import { useSettings } from '../../../shared/ui/hooks/useSession';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { useServices } from '../../../shared/ui/services';
import { useBackUp } from '../hooks/useBackUp';
import { useRestore } from '../hooks/useRestoreFlow';

export function BackupSection() {
  const today = useToday();
  const { lastBackupOn } = useSettings();
  const { start, progress } = useBackUp();
  const restore = useRestore();
  const undoable = useQuery(useServices().vault.canUndoRestore);

  return (
    <Section title="Your data">
      <ActionRow
        icon={Share}
        title="Back up"
        detail={
          lastBackupOn
            ? `Last shared ${formatDay(lastBackupOn, today)}`
            : 'No backup shared yet'
        }

        onPress={start}
      />
      {progress !== null && (
        <CardBody>
          <Progress label="Checking every day" fraction={progress} />
        </CardBody>
      )}
      <ActionRow
        icon={FolderOpen}
        title="Restore"
        detail="Replace the data on this phone with a backup"

        onPress={restore.start}
      />
      {undoable.data && (
        <ActionRow
          icon={Undo2}
          title="Undo restore"
          detail="Works until you next save anything"

          onPress={restore.undo}
        />
      )}
    </Section>
  );
}
