import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { Button } from '../../../shared/ui/components/Button';
import { EmptyState } from '../../../shared/ui/components/EmptyState';
import { Screen, ScreenScroll } from '../../../shared/ui/components/screen';
import { useReopen } from '../../../shared/ui/hooks/useSession';
import { explainDatabaseFault } from '../application/explainFault';
import { useRestore } from '../hooks/useRestoreFlow';
import { useShareDataFile } from '../hooks/useShareDataFile';

export function RecoveryScreen({ error }: { error: unknown }) {
  const reopen = useReopen();
  const restore = useRestore();
  const shareDataFile = useShareDataFile();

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
            onPress={shareDataFile}
          />
          <Button label="Restore" kind="secondary" onPress={restore.start} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
