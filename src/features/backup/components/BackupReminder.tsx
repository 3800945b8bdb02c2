import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Button } from '../../../shared/ui/components/Button';
import { Progress } from '../../../shared/ui/components/Meter';
import { Notice } from '../../../shared/ui/components/Notice';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { useQuery } from '../../../shared/ui/hooks/useQuery';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { isBackupDue } from '../application/backups';
import { useBackUp } from '../hooks/useBackUp';

export function BackupReminder() {
  const store = useStore();
  const today = useToday();
  const due = useQuery(isBackupDue, today);
  const { start, progress } = useBackUp();
  const dismiss = useAction(() =>
    store.setSettings({ reminderDismissedOn: today }),
  );

  if (progress !== null) {
    return <Progress label="Preparing the backup" fraction={progress} />;
  }
  return due.data ? (
    <Notice
      tone="secondary"
      icon={ShieldAlert}
      title="No backup for two weeks or more"
    >
      <Button kind="link" label="Dismiss" onPress={dismiss.run} />
      <Button kind="link" label="Back up" onPress={start} />
    </Notice>
  ) : null;
}
