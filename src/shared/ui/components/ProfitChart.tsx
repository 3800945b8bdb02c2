import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { format } from '../../domain/format';
import { type Bar, profitOf } from '../../domain/totals';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsDrawn } from '../hooks/useIsDrawn';
import { RADIUS, themedStyles, usePalette } from '../theme';
import { IconButton } from './Button';
import { TotalProfit } from './Profit';
import { Text } from './Text';

const HEIGHT = 100;
const LEAST_BAR = 2;
const MOST_TICKS = 7;
const MOST_LONG_TICKS = 4;

function describeParts(bar: Bar, currency: string): string {
  return bar.dayCount === 0
    ? 'No results'
    : `Revenue ${format.money(bar.revenue, currency)}\nCost ${format.money(bar.totalCost, currency)}`;
}

function describe(bar: Bar, currency: string): string {
  const profit =
    bar.dayCount === 0
      ? ''
      : `profit ${format.profit(profitOf(bar), currency)}. `;
  return `${bar.title}: ${profit}${describeParts(bar, currency)}${bar.incompleteCount > 0 ? '. Incomplete' : ''}`;
}

export function ProfitChart({
  bars,
  currency,
}: {
  bars: Bar[];
  currency: string;
}) {
  const styles = useStyles();
  const [chosenTitle, setChosenTitle] = useState<string>();
  const isDrawn = useIsDrawn();
  const index = bars.findIndex(bar => bar.title === chosenTitle);
  const chosen = bars[index];
  useAnnouncement(chosen && describe(chosen, currency));

  return (
    <View style={styles.chart}>
      <View>
        <Bars bars={bars} chosen={chosen} />
        <View style={[StyleSheet.absoluteFill, styles.row]}>
          {isDrawn &&
            bars.map(bar => (
              <Pressable
                key={bar.title}
                role="button"
                aria-label={describe(bar, currency)}
                onPress={() =>
                  setChosenTitle(bar === chosen ? undefined : bar.title)
                }
                style={styles.slot}
              />
            ))}
        </View>
      </View>
      <Ticks bars={bars} />
      {/* Bars can be narrower than a finger, so the arrows reach every one. */}
      {chosen && (
        <View style={[styles.row, styles.readout]}>
          <IconButton
            label="Earlier"
            icon={ChevronLeft}
            isDisabled={index === 0}
            onPress={() => setChosenTitle(bars[index - 1]?.title)}
          />
          <View style={styles.figures}>
            <Text variant="status" align="center">
              {chosen.title}
            </Text>
            {chosen.dayCount > 0 && (
              <TotalProfit totals={chosen} currency={currency} />
            )}
            <Text variant="small" colour="secondary" align="center">
              {describeParts(chosen, currency)}
            </Text>
          </View>
          <IconButton
            label="Later"
            icon={ChevronRight}
            isDisabled={index === bars.length - 1}
            onPress={() => setChosenTitle(bars[index + 1]?.title)}
          />
        </View>
      )}
    </View>
  );
}

function Bars({ bars, chosen }: { bars: Bar[]; chosen: Bar | undefined }) {
  const palette = usePalette();
  // Doubles are close enough for pixels.
  const profits = bars.map(bar => Number(profitOf(bar)));
  const [highest, lowest] = [Math.max(0, ...profits), Math.min(0, ...profits)];
  const scale = (HEIGHT - 2 * LEAST_BAR) / (highest - lowest || 1);
  const zero = HEIGHT - LEAST_BAR + lowest * scale;
  const slot = 100 / bars.length;
  const width = Math.min(slot * 0.62, 12);

  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Line x1="0" x2="100%" y1={zero} y2={zero} stroke={palette.outline} />
      {bars.map((bar, index) => {
        const profit = profits[index] ?? 0;
        const height = Math.max(LEAST_BAR, Math.abs(profit) * scale);
        return (
          bar.dayCount > 0 && (
            <Rect
              key={bar.title}
              x={`${slot * (index + 0.5) - width / 2}%`}
              y={profit < 0 ? zero : zero - height}
              width={`${width}%`}
              height={height}
              rx={Math.min(3, width)}
              fill={profit < 0 ? palette.loss : palette.profit}
              opacity={chosen && chosen !== bar ? 0.35 : 1}
            />
          )
        );
      })}
    </Svg>
  );
}

function Ticks({ bars }: { bars: Bar[] }) {
  const styles = useStyles();
  const hasLongTicks = bars.some(bar => bar.tick.length > 3);
  const step = Math.ceil(
    bars.length / (hasLongTicks ? MOST_LONG_TICKS : MOST_TICKS),
  );
  return (
    <View aria-hidden style={styles.axis}>
      {bars.map(
        (bar, index) =>
          index % step === Math.floor(step / 2) && (
            <Text
              key={bar.title}
              variant="caption"
              colour="secondary"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={[
                styles.tick,
                { left: `${(100 * (index + 0.5)) / bars.length}%` },
              ]}
            >
              {bar.tick}
            </Text>
          ),
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  chart: { gap: 6 },
  row: { flexDirection: 'row' },
  slot: { flex: 1 },
  axis: { height: 20 },
  tick: { position: 'absolute', width: 56, marginLeft: -28 },
  readout: {
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: palette.border,
  },
  figures: { flex: 1, alignItems: 'center' },
}));
