import { useAction } from '../../../shared/ui/hooks/useAction';
import { type Question, useConfirm } from '../../../shared/ui/hooks/useConfirm';
import { useProgress } from '../../../shared/ui/hooks/useProgress';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { useServices } from '../../../shared/ui/services';
import { backUp } from '../application/backups';
import { classify, explainDatabaseFault } from '../application/explainFault';
import { useShareDataFile } from './useShareDataFile';

export interface BackUpViewModel {
  start(): void;
  /** Null unless a backup is under way. */
  progress: number | null;
}

const WAS_IT_SHARED: Question = {
  title: 'Did you save or send the backup?',
  message: 'This phone does not tell Levelpeg whether the file was shared.',
  confirmLabel: 'Yes',
  cancelLabel: 'No',
  isHarmless: true,
};

const SHARE_AS_IT_IS: Question = {
  title: 'The data file is damaged',
  message:
    'A backup of it could not be restored. Export your CSVs from Reports, and share the file as it is so that it can be repaired.',
  confirmLabel: 'Share the data file',
  isHarmless: true,
};

export function useBackUp(): BackUpViewModel {
  const { vault } = useServices();
  const store = useStore();
  const today = useToday();
  const confirm = useConfirm();
  const shareDataFile = useShareDataFile();
  const [progress, onProgress] = useProgress();

  const action = useAction(
    async () => {
      onProgress(0);
      try {
        await backUp({
          vault,
          store,
          today,
          onProgress,
          askIfShared: () => confirm(WAS_IT_SHARED),
        }).finally(() => onProgress(null));
      } catch (error) {
        if (classify(error) !== 'damaged') {
          throw error;
        }
        if (await confirm(SHARE_AS_IT_IS)) {
          shareDataFile();
        }
      }
    },
    error => `Backup failed. ${explainDatabaseFault(error, 'Try again.')}`,
  );

  return { start: action.run, progress };
}
