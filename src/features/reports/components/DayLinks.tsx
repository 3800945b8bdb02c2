import type { DayQuery } from '../../../shared/application/ports/Store';
import { formatDay } from '../../../shared/domain/dates';
import { Badge, IncompleteBadge } from '../../../shared/ui/components/Badge';
import { Button } from '../../../shared/ui/components/Button';
import { Row } from '../../../shared/ui/components/Row';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import { useAppNavigation } from '../../../shared/ui/hooks/useAppNavigation';
import { usePagedDays } from '../../../shared/ui/hooks/usePagedDays';
import { useQuery } from '../../../shared/ui/hooks/useQuery';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { loadMissing } from '../application/loadMissing';
import type { Report } from '../application/loadReport';
import { useFirstFew } from '../hooks/useFirstFew';

const FIRST_GAPS = 3;
const FIRST_NOTES = 5;

function useReportDays(
  { filter, crews }: Report,
  only: DayQuery['only'],
  first: number,
) {
  const { data, loadMore } = usePagedDays({ ...filter, only, limit: first });
  return {
    days: (data?.days ?? []).map(day => ({
      ...day,
      crewName: crews.find(crew => crew.crewId === day.crewId)?.name ?? '',
    })),
    showMore: data?.hasMore ? loadMore : null,
  };
}

/** What to mend before exporting. Each row opens the form that mends it. */
export function Gaps(report: Report) {
  const { navigate } = useAppNavigation();
  const today = useToday();
  const incomplete = useReportDays(report, 'incomplete', FIRST_GAPS);
  const { data = [] } = useQuery(loadMissing, report.filter, today);
  const missing = useFirstFew(data, FIRST_GAPS);

  return incomplete.days.length + missing.shown.length === 0 ? null : (
    <Section title="Gaps">
      {incomplete.days.map(({ id, crewName, date }) => (
        <Row
          key={id}
          title={crewName}
          detail={formatDay(date, today)}
          end={<IncompleteBadge />}
          hasChevron
          onPress={() => navigate('EditDay', { dayId: id })}
        />
      ))}
      {incomplete.showMore && (
        <Button
          kind="link"
          label="More Incomplete days"
          onPress={incomplete.showMore}
        />
      )}
      {missing.shown.map(({ crewId, crewName, date }) => (
        <Row
          key={crewId + date}
          title={crewName}
          detail={formatDay(date, today)}
          end={<Badge label="No result" />}
          hasChevron
          onPress={() => navigate('ShiftResult', { crewId, date })}
        />
      ))}
      {missing.showMore && (
        <Button
          kind="link"
          label="More missing results"
          onPress={missing.showMore}
        />
      )}
    </Section>
  );
}

export function Notes(report: Report) {
  const { navigate } = useAppNavigation();
  const today = useToday();
  const { days, showMore } = useReportDays(report, 'noted', FIRST_NOTES);

  return days.length === 0 ? null : (
    <Section title="Notes">
      {days.map(({ id, crewName, date, note }) => (
        <Row
          key={id}
          title={crewName}
          end={
            <Text variant="small" colour="secondary">
              {formatDay(date, today)}
            </Text>
          }
          onPress={() => navigate('SavedDay', { dayId: id })}
        >
          <Text colour="secondary">{note}</Text>
        </Row>
      ))}
      {showMore && <Button kind="link" label="More notes" onPress={showMore} />}
    </Section>
  );
}
