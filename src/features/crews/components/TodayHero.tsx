import { StyleSheet, View } from 'react-native';
import { format } from '../../../shared/domain/format';
import { profitOf } from '../../../shared/domain/totals';
import { IncompleteBadge } from '../../../shared/ui/components/Badge';
import { Button } from '../../../shared/ui/components/Button';
import { Hero } from '../../../shared/ui/components/Card';
import { Inline } from '../../../shared/ui/components/layout';
import { HeroText, Text } from '../../../shared/ui/components/Text';
import type { Today } from '../application/loadToday';

export function TodayHero({
  crews,
  takings,
  onEnter,
}: Today & { onEnter(): void }) {
  const enteredCount = crews.filter(crew => crew.isEntered).length;

  const amounts = (period: 'today' | 'week') =>
    takings.map(({ currency, [period]: totals }) => {
      const profit = format.profit(profitOf(totals), currency);
      return (
        <Inline key={currency}>
          {period === 'today' && takings.length === 1 ? (
            <HeroText colour="onPrimary">{profit}</HeroText>
          ) : (
            <Text variant="title" colour="onPrimary">
              {profit}
            </Text>
          )}
          {totals.incompleteCount > 0 && <IncompleteBadge />}
        </Inline>
      );
    });

  return (
    <Hero>
      <Inline style={styles.periods}>
        <View style={styles.period}>
          <Text
            variant="eyebrow"
            colour="onPrimarySoft"
          >{`Today · ${enteredCount} of ${crews.length} entered`}</Text>
          {amounts('today')}
        </View>
        <View style={styles.period}>
          <Text variant="eyebrow" colour="onPrimarySoft">
            This week
          </Text>
          {amounts('week')}
        </View>
      </Inline>
      <Button
        kind="onHero"
        label={
          enteredCount < crews.length
            ? "Enter today's results"
            : 'Enter an earlier day'
        }
        onPress={onEnter}
      />
    </Hero>
  );
}

const styles = StyleSheet.create({
  periods: { justifyContent: 'space-between', rowGap: 8 },
  period: { maxWidth: '100%' },
});
