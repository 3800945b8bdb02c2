import type { ReactNode } from 'react';
import type { DayResult } from '../../domain/day';
import {
  describeGap,
  describeMovedTarget,
  describeVerdict,
} from '../../domain/describeDay';
import type { Tone } from '../theme';
import { Card, CardBody, StatusStrip } from './Card';
import { ProfitSummary } from './Profit';
import { Text } from './Text';

export function toneOfVerdict({
  metTarget,
}: Pick<DayResult, 'metTarget'>): Tone {
  return metTarget ? 'profit' : 'loss';
}

/** A day's profit and verdict, the same while it is typed and once it is saved. */
export function DayResultCard({
  day,
  children,
}: {
  day: Omit<DayResult, 'snapshot'> & { snapshot: DayResult['snapshot'] | null };
  children?: ReactNode;
}) {
  const tone = toneOfVerdict(day);
  const movedTarget = day.snapshot && describeMovedTarget(day, day.snapshot);
  return (
    <Card>
      <CardBody>
        <ProfitSummary
          label="Profit"
          amounts={day}
          currency={day.currency}
          isIncomplete={day.isIncomplete}
        />
        {children}
        {movedTarget !== null && (
          <Text variant="small" colour="secondary">
            {movedTarget}
          </Text>
        )}
      </CardBody>
      <StatusStrip
        tone={tone}
        text={describeVerdict(day)}
        end={
          <Text variant="status" colour={tone} align="right">
            {describeGap(day)}
          </Text>
        }
      />
    </Card>
  );
}
