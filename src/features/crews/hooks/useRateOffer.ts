import type { CrewPlan } from '../../../shared/domain/crew';
import { format } from '../../../shared/domain/format';
import { useAttempt } from '../../../shared/ui/hooks/useAction';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useToast } from '../../../shared/ui/hooks/useToast';
import {
  findAtOldRate,
  type RateChange,
  spreadRate,
} from '../application/saveLines';

const OFFER_SECONDS = 10;

function nameCrews(plans: CrewPlan[]): string {
  return plans.length === 1 || plans.length === 2
    ? plans.map(({ crew }) => crew.name).join(' and ')
    : format.count(plans.length, 'other crew');
}

/** After a rate changes, offers the same change for the other crews that paid it. */
export function useRateOffer() {
  const store = useStore();
  const showToast = useToast();
  const attempt = useAttempt();

  async function accept(change: RateChange) {
    const changed = await spreadRate(store, change);
    showToast({
      text: `${change.after.description} is now ${format.rate(change.after.rate, change.crew.currency)} in ${nameCrews(changed)}`,
    });
  }

  return async (change: RateChange) => {
    const others = await findAtOldRate(store, change);
    if (others.length > 0) {
      showToast({
        text: `${change.after.description} is still ${format.rate(change.before.rate, change.crew.currency)} in ${nameCrews(others)}`,
        seconds: OFFER_SECONDS,
        action: {
          label: 'Apply to all',
          run: () => attempt(() => accept(change)),
        },
      });
    }
  };
}
