import { useAction } from '../../../shared/ui/hooks/useAction';
import { useProgress } from '../../../shared/ui/hooks/useProgress';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { useServices } from '../../../shared/ui/services';
import { backUp } from '../application/backups';
import { explainDatabaseFault } from '../application/explainFault';

export interface BackUpViewModel {
  start(): void;
  /** Null unless a backup is under way. */
  progress: number | null;
}

export function useBackUp(): BackUpViewModel {
  const { vault } = useServices();
  const store = useStore();
  const today = useToday();
  const [progress, onProgress] = useProgress();

  const action = useAction(
    async () => {
      onProgress(0);
      await backUp(vault, store, today, onProgress).finally(() =>
        onProgress(null),
      );
    },
    error => `Backup failed. ${explainDatabaseFault(error, 'Try again.')}`,
  );

  return { start: action.run, progress };
}
