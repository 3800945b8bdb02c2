import { useCallback, useEffect, useRef, useState } from 'react';
import { RecoveryScreen, RestoreProvider } from '../../features/backup';
import { type Session, startSession } from '../../shared/application/session';
import { Screen, Waiting } from '../../shared/ui/components/screen';
import {
  ReopenContext,
  SessionContext,
} from '../../shared/ui/hooks/useSession';
import { useServices } from '../../shared/ui/services';
import { RootNavigator } from '../navigation/RootNavigator';

type Stage =
  | { name: 'opening' }
  | { name: 'open'; session: Session; key: number }
  | { name: 'failed'; error: unknown };

/** Opens the data, then shows the app, or the recovery screen if it will not open. */
export function Start() {
  const { vault } = useServices();
  const [stage, setStage] = useState<Stage>({ name: 'opening' });
  // A new key drops all that the screens held of the data before a restore.
  const openings = useRef(0);

  const open = useCallback(async () => {
    setStage({ name: 'opening' });
    try {
      setStage({
        name: 'open',
        session: await startSession(await vault.open()),
        key: ++openings.current,
      });
    } catch (error) {
      setStage({ name: 'failed', error });
    }
  }, [vault]);

  useEffect(() => {
    void open();
  }, [open]);

  return (
    <ReopenContext value={open}>
      <RestoreProvider>
        {stage.name === 'opening' && (
          <Screen>
            <Waiting />
          </Screen>
        )}
        {stage.name === 'failed' && <RecoveryScreen error={stage.error} />}
        {stage.name === 'open' && (
          <SessionContext value={stage.session}>
            <RootNavigator key={stage.key} />
          </SessionContext>
        )}
      </RestoreProvider>
    </ReopenContext>
  );
}
