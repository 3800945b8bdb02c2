import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo } from 'react';
import { toLocalDate } from '../../../shared/domain/dates';
import { Row } from '../../../shared/ui/components/Row';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import { createSlots } from '../../../shared/ui/slots';
import {
  summariseChanges,
  summariseIncome,
  summariseLostTime,
} from '../domain/describeExtras';
import type { DayReading } from '../domain/readDayForm';
import type { DayFormViewModel } from '../hooks/useDayForm';

export const EXTRAS = {
  changes: {
    title: 'Changes for this day',
    icon: SlidersHorizontal,
    summarise: summariseChanges,
    isValid: ({ problems }: DayReading) =>
      !problems.sharePercent && !problems.revenueRate,
  },
  lostTime: {
    title: 'Lost time',
    icon: CloudRain,
    summarise: summariseLostTime,
    isValid: ({ problems }: DayReading) =>
      !problems.lostHours && !problems.lostReason,
  },
  income: {
    title: 'Other income',
    icon: CirclePlus,
    summarise: summariseIncome,
    isValid: ({ incomeProblems }: DayReading) => incomeProblems.size === 0,
  },
};

export type Extra = keyof typeof EXTRAS;

const [Slots, Slot] = createSlots<Extra>();

interface Props {
  vm: DayFormViewModel;
  crewChangedAt: string | undefined;
  onOpen(extra: Extra): void;
}

export function ExtraRows({
  vm: { reading, plan, values },
  crewChangedAt,
  onOpen,
}: Props) {
  const isLate =
    crewChangedAt !== undefined &&
    toLocalDate(new Date(crewChangedAt)) > values.date;
  const row = (extra: Extra) => (
    <ExtraRow
      extra={extra}
      summary={
        reading.preview ? EXTRAS[extra].summarise(reading.preview, plan) : ''
      }
      isValid={EXTRAS[extra].isValid(reading)}
      isLate={isLate && extra === 'changes'}
      onOpen={onOpen}
    />
  );
  return (
    <Slots
      value={{
        changes: row('changes'),
        lostTime: row('lostTime'),
        income: row('income'),
      }}
    >
      <Section>
        <Slot name="changes" />
        <Slot name="lostTime" />
        <Slot name="income" />
      </Section>
    </Slots>
  );
}

interface RowProps extends Pick<Props, 'onOpen'> {
  extra: Extra;
  summary: string;
  isValid: boolean;
  isLate: boolean;
}

const ExtraRow = memo(function SummarisedExtra({
  extra,
  summary,
  isValid,
  isLate,
  onOpen,
}: RowProps) {
  const { title, icon } = EXTRAS[extra];
  return (
    <Row
      title={title}
      icon={icon}
      end={
        isValid ? (
          <Text variant="small" colour="secondary" align="right">
            {summary}
          </Text>
        ) : (
          <Text variant="status" colour="loss">
            Needs correcting
          </Text>
        )
      }
      hasChevron
      onPress={() => onOpen(extra)}
    >
      {isLate && (
        <Text variant="small" colour="attention">
          The crew has changed since this date. Its present lines and rates are
          used.
        </Text>
      )}
    </Row>
  );
});
