import {
  daysBetween,
  formatDate,
  formatDay,
  type LocalDate,
} from '../../../shared/domain/dates';
import { describeVerdict } from '../../../shared/domain/describeDay';
import { format } from '../../../shared/domain/format';
import {
  Card,
  CardBody,
  StatusStrip,
} from '../../../shared/ui/components/Card';
import { Inline, Split } from '../../../shared/ui/components/layout';
import { Profit } from '../../../shared/ui/components/Profit';
import { Text } from '../../../shared/ui/components/Text';
import { Touch } from '../../../shared/ui/components/Touch';
import { useToday } from '../../../shared/ui/hooks/useToday';
import type { CrewToday } from '../application/loadToday';

export function CrewCard({
  item,
  onPress,
}: {
  item: CrewToday;
  onPress(): void;
}) {
  return (
    <Touch onPress={onPress}>
      <Card>
        <CardBody>
          <Split end={<Target {...item} />}>
            <Text variant="eyebrow" colour="secondary">
              {item.crew.operationName}
            </Text>
            <Text variant="title">{item.crew.name}</Text>
          </Split>
        </CardBody>
        <LastResult {...item} />
      </Card>
    </Touch>
  );
}

function Target({
  crew,
  totals: { breakEvenUnits, targetPerHour, unpricedCount },
}: CrewToday) {
  if (breakEvenUnits === null || targetPerHour === null) {
    return (
      <>
        <Text variant="title">No target</Text>
        <Text variant="status" colour="loss">
          Unprofitable
        </Text>
      </>
    );
  }
  return (
    <>
      <Text variant="title" align="right">
        {format.target(targetPerHour, `${crew.unit}/h`)}
      </Text>
      {unpricedCount > 0 ? (
        <Text variant="status" colour="attention">
          Target incomplete
        </Text>
      ) : (
        <Text
          variant="small"
          colour="secondary"
          align="right"
        >{`${format.target(breakEvenUnits, crew.unit)} to break even`}</Text>
      )}
    </>
  );
}

function recall(date: LocalDate, today: LocalDate): string {
  return daysBetween(date, today) < 7
    ? formatDate(date, 'EEE')
    : formatDay(date, today);
}

function LastResult({ lastDay: day, isEntered }: CrewToday) {
  const today = useToday();
  if (!day) {
    return <StatusStrip tone="attention" text="No result today" />;
  }
  const profit = (
    <Profit
      amount={day.profit}
      currency={day.currency}
      isIncomplete={day.isIncomplete}
    />
  );
  if (!isEntered) {
    const last = (
      <Inline>
        <Text variant="status" colour="secondary">
          {recall(day.date, today)}
        </Text>
        {profit}
      </Inline>
    );
    return <StatusStrip tone="attention" text="No result today" end={last} />;
  }
  const production = day.isNoWork
    ? []
    : [format.measure(day.production, day.unit)];
  return (
    <StatusStrip
      tone={day.profit < 0n ? 'loss' : 'profit'}
      text={['Today', ...production, describeVerdict(day)].join(' · ')}
      end={profit}
    />
  );
}
