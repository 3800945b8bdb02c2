import { formatDate } from '../../../shared/domain/dates';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { useAppNavigation } from '../../../shared/ui/hooks/useAppNavigation';
import { type Query, useQuery } from '../../../shared/ui/hooks/useQuery';
import { useSession, useSettings } from '../../../shared/ui/hooks/useSession';
import { useToast } from '../../../shared/ui/hooks/useToast';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { useServices } from '../../../shared/ui/services';
import { useWalkAhead } from '../../shifts';
import { loadCostedPlan } from '../application/loadCostedPlan';
import { loadToday, type Today } from '../application/loadToday';
import { writeTargets } from '../domain/describeTargets';

export interface CrewsViewModel {
  query: Query<Today>;
  dateLabel: string;
  openCrew(crewId: string): void;
  shareTargets(): void;
}

export function useCrewsScreen(): CrewsViewModel {
  const today = useToday();
  const { weekStartsOn } = useSettings();
  const { exporter } = useServices();
  const { lookup } = useSession();
  const { navigate } = useAppNavigation();
  const showToast = useToast();
  const query = useQuery(loadToday, today, weekStartsOn);
  useWalkAhead();

  const share = useAction(async () => {
    const { text, leftOut } = writeTargets(query.data?.crews ?? [], today);
    if (text) {
      await exporter.shareText(text);
    }
    // Afterwards, because the share sheet would hide it.
    if (leftOut) {
      showToast({
        text: text ? leftOut : `Nothing to share yet. ${leftOut}`,
        seconds: 8,
      });
    }
  }, 'Could not share the targets, try again');

  return {
    query,
    dateLabel: formatDate(today, 'EEEE d MMMM'),
    openCrew(crewId) {
      // Its lines were read for its card, so it can open with its figures in place.
      const plan = lookup(loadToday, today, weekStartsOn)
        .peek()
        ?.crews.find(({ crew }) => crew.id === crewId);
      if (plan) {
        lookup(loadCostedPlan, crewId).prime(plan);
      }
      navigate('CrewDetail', { crewId });
    },
    shareTargets: share.run,
  };
}
