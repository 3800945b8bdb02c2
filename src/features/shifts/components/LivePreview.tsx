import { useWindowDimensions } from 'react-native';
import type { DayResult } from '../../../shared/domain/day';
import { describeVerdict } from '../../../shared/domain/describeDay';
import { format } from '../../../shared/domain/format';
import { Card, StatusStrip } from '../../../shared/ui/components/Card';
import {
  MovedTarget,
  toneOfVerdict,
  VerdictStrip,
} from '../../../shared/ui/components/DayVerdict';
import { Meter } from '../../../shared/ui/components/Meter';
import { Profit } from '../../../shared/ui/components/Profit';
import { ProfitCard } from '../../../shared/ui/components/ProfitCard';
import { Text } from '../../../shared/ui/components/Text';
import { useAnnouncement } from '../../../shared/ui/hooks/useAnnouncement';
import { useKeyboardHeight } from '../../../shared/ui/hooks/useKeyboardHeight';
import type { DayReading } from '../domain/readDayForm';

// Room for the header, the whole card, one field with its message, and Save.
const HEIGHT_FOR_CARD = 470;
// Where the break-even sits on the meter, leaving room to see a good day.
const PEG = 0.8;

interface Props {
  reading: DayReading;
}

/** The live figure. It shrinks to one line where the keyboard leaves little room. */
export function LivePreview({ reading }: Props) {
  const { height, fontScale } = useWindowDimensions();
  const isCramped =
    (height - useKeyboardHeight()) / fontScale < HEIGHT_FOR_CARD;
  const day = reading.hasProduction ? reading.preview : null;
  useAnnouncement(
    day
      ? `Profit ${format.profit(day.profit, day.currency)}. ${describeVerdict(day)}`
      : undefined,
  );

  return isCramped ? (
    <LiveStrip reading={reading} />
  ) : (
    <ProfitCard
      label="Profit"
      amounts={day}
      currency={day?.currency ?? ''}
      isIncomplete={reading.preview?.isIncomplete ?? false}
      strip={
        day ? <VerdictStrip day={day} /> : <TargetStrip day={reading.preview} />
      }
    >
      <TargetMeter day={day} />
      {day && <MovedTarget day={day} />}
    </ProfitCard>
  );
}

export function LiveStrip({ reading: { preview: day, hasProduction } }: Props) {
  return (
    <Card>
      {day && hasProduction ? (
        <StatusStrip
          tone={toneOfVerdict(day)}
          text={describeVerdict(day)}
          end={
            <Profit
              amount={day.profit}
              currency={day.currency}
              isIncomplete={day.isIncomplete}
            />
          }
        />
      ) : (
        <TargetStrip day={day} />
      )}
    </Card>
  );
}

function TargetStrip({ day }: { day: DayResult | null }) {
  if (!day) {
    return <StatusStrip tone="secondary" text="A figure needs correcting" />;
  }
  const target =
    day.breakEvenUnits === null
      ? 'Unit costs exceed rate'
      : format.target(day.breakEvenUnits, day.unit);
  return (
    <StatusStrip
      tone="secondary"
      text="To break even"
      end={<Text variant="status">{target}</Text>}
    />
  );
}

function TargetMeter({ day }: { day: DayResult | null }) {
  if (!day) {
    return <Meter fraction={0} colour="profit" peg={PEG} />;
  }
  if (day.breakEvenUnits === null) {
    return <Meter fraction={0} colour="loss" />;
  }
  const [made, needed] = [Number(day.production), Number(day.breakEvenUnits)];
  const scale = Math.max(made, needed / PEG) || 1;
  return (
    <Meter
      fraction={made / scale}
      peg={needed / scale}
      colour={toneOfVerdict(day)}
    />
  );
}
