import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { Button } from '../../../shared/ui/components/Button';
import { EmptyState } from '../../../shared/ui/components/EmptyState';
import { Screen, ScreenScroll } from '../../../shared/ui/components/screen';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { useReopen } from '../../../shared/ui/hooks/useSession';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { useServices } from '../../../shared/ui/services';
import { explainDatabaseFault } from '../application/explainFault';
import { useRestore } from '../hooks/useRestoreFlow';

export function RecoveryScreen({ error }: { error: unknown }) {
  const { vault } = useServices();
  const today = useToday();
  const reopen = useReopen();
  const restore = useRestore();
  const share = useAction(async () => {
    await vault.shareDatabase(`levelpeg-data_${today}.levelpeg`);
  }, 'Could not share the file, try again');

  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          icon={DatabaseZap}
          title="Levelpeg cannot open your data"
          message={`${explainDatabaseFault(error, 'The data file could not be read.')} Nothing has been deleted.`}
        >
          <Button label="Try again" onPress={reopen} />
          <Button
            label="Share the data file"
            kind="secondary"
            onPress={share.run}
          />
          <Button label="Restore" kind="secondary" onPress={restore.start} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
