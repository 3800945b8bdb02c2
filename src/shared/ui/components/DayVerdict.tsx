import type { DayResult, DaySummary } from '../../domain/day';
import {
  describeGap,
  describeMovedTarget,
  describeVerdict,
} from '../../domain/describeDay';
import type { Tone } from '../theme';
import { StatusStrip } from './Card';
import { Text } from './Text';

export function toneOfVerdict({
  metTarget,
}: Pick<DayResult, 'metTarget'>): Tone {
  return metTarget ? 'profit' : 'loss';
}

/** The same while a day is typed and once it is saved. */
export function VerdictStrip({ day }: { day: Omit<DaySummary, 'id'> }) {
  const tone = toneOfVerdict(day);
  return (
    <StatusStrip
      tone={tone}
      text={describeVerdict(day)}
      end={
        <Text variant="status" colour={tone} align="right">
          {describeGap(day)}
        </Text>
      }
    />
  );
}

export function MovedTarget({ day }: { day: DayResult }) {
  const text = describeMovedTarget(day);
  return text === null ? null : (
    <Text variant="small" colour="secondary">
      {text}
    </Text>
  );
}
