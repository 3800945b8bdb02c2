import { useAction } from '../../../shared/ui/hooks/useAction';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { useServices } from '../../../shared/ui/services';

/** Gets the data off the phone as it is, when no sound backup can be made of it. */
export function useShareDataFile(): () => void {
  const { vault } = useServices();
  const today = useToday();
  return useAction(async () => {
    await vault.shareDatabase(`levelpeg-data_${today}.levelpeg`);
  }, 'Could not share the file, try again').run;
}
