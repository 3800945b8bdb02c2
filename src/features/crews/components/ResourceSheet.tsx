import { Button } from '../../../shared/ui/components/Button';
import { Notice } from '../../../shared/ui/components/Notice';
import { useAnnouncement } from '../../../shared/ui/hooks/useAnnouncement';
import { LineSheet } from '../../lines';
import type { CostedPlan } from '../application/loadCostedPlan';
import type { SheetJob } from '../hooks/useCrewDetail';
import { useResourceSheet } from '../hooks/useResourceSheet';

interface Props {
  plan: CostedPlan;
  job: SheetJob;
  onClose(): void;
}

export function ResourceSheet({ plan, job, onClose }: Props) {
  const vm = useResourceSheet(plan, job, onClose);
  const isNew = job.lines.length === 0;
  const title = isNew ? 'Add resource' : 'Edit resource';
  useAnnouncement(vm.canSave ? vm.impact.title : undefined);

  return (
    <LineSheet
      editor={vm.editor}
      // With the keypad up, Description can be scrolled out of sight.
      title={
        job.isPricing
          ? `${job.lines[vm.position - 1]?.description} · ${vm.position} of ${job.lines.length}`
          : title
      }
      onSubmit={vm.save}
      status={<Notice {...vm.impact} />}
      buttons={
        <>
          {!isNew && (
            <Button
              label={job.isPricing ? 'Not used' : 'Remove'}
              kind="secondary"
              ignoresDoubleTap={vm.hasNext}
              onPress={vm.remove}
            />
          )}
          <Button
            label={vm.hasNext ? 'Save and next' : 'Save'}
            isDisabled={!vm.canSave}
            onPress={vm.save}
          />
        </>
      }
    />
  );
}
