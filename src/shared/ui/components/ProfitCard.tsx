import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { format } from '../../domain/format';
import { profitOf, type Totals } from '../../domain/totals';
import { createSlots } from '../slots';
import { IncompleteBadge } from './Badge';
import { Card, CardBody } from './Card';
import { Inline } from './layout';
import { colourOfProfit } from './Profit';
import { HeroText, Text } from './Text';

const [Slots, Slot] = createSlots<
  'profit' | 'revenue' | 'cost' | 'details' | 'strip'
>();

const UNKNOWN = '–';

interface Props {
  label: string;
  /** Null until there is something to work out. */
  amounts: Pick<Totals, 'revenue' | 'totalCost'> | null;
  currency: string;
  isIncomplete: boolean;
  children: ReactNode;
  strip: ReactNode;
}

/** Profit, large, beside the revenue and the cost that make it. */
export function ProfitCard({
  label,
  amounts,
  currency,
  isIncomplete,
  children,
  strip,
}: Props) {
  const slots = {
    profit: (
      <HeroText
        colour={amounts ? colourOfProfit(profitOf(amounts)) : 'secondary'}
      >
        {amounts ? format.profit(profitOf(amounts), currency) : UNKNOWN}
      </HeroText>
    ),
    revenue: amounts ? format.money(amounts.revenue, currency) : UNKNOWN,
    cost: amounts ? format.money(amounts.totalCost, currency) : UNKNOWN,
    details: children,
    strip,
  };
  return (
    <Slots value={slots}>
      <Card>
        <CardBody>
          <Inline style={styles.summary}>
            <View style={styles.profit}>
              <Inline>
                <Text variant="eyebrow" colour="secondary">
                  {label}
                </Text>
                {isIncomplete && <IncompleteBadge />}
              </Inline>
              <Slot name="profit" />
            </View>
            <View style={styles.parts}>
              <Part label="Revenue" name="revenue" />
              <Part label="Cost" name="cost" />
            </View>
          </Inline>
          <Slot name="details" />
        </CardBody>
        <Slot name="strip" />
      </Card>
    </Slots>
  );
}

function Part({ label, name }: { label: string; name: 'revenue' | 'cost' }) {
  return (
    <Inline style={styles.part}>
      <Text variant="small" colour="secondary">
        {label}
      </Text>
      <Text variant="label">
        <Slot name={name} />
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  summary: { columnGap: 10 },
  profit: { flexGrow: 1000, maxWidth: '100%' },
  part: { justifyContent: 'space-between' },
  parts: { flexGrow: 1, minWidth: 128, maxWidth: '100%', gap: 4 },
});
