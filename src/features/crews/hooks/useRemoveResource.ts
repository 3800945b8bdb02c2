import type { Resource } from '../../../shared/domain/crew';
import { useAttempt } from '../../../shared/ui/hooks/useAction';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useToast } from '../../../shared/ui/hooks/useToast';
import { saveResources } from '../application/saveLines';

const UNDO_SECONDS = 5;

/** Each removal gets its own Undo, which puts the line back in its place. */
export function useRemoveResource() {
  const store = useStore();
  const showToast = useToast();
  const attempt = useAttempt();

  return async (resource: Resource) => {
    await store.removeResource(resource.id, new Date().toISOString());
    const putBack = () =>
      saveResources(store, [
        { ...resource, updatedAt: new Date().toISOString() },
      ]);
    showToast({
      text: `Removed ${resource.description}`,
      seconds: UNDO_SECONDS,
      action: { label: 'Undo', run: () => attempt(putBack) },
    });
  };
}
