import { type DimensionValue, View } from 'react-native';
import { type Colour, themedStyles, usePalette } from '../theme';
import { Split, Stack } from './layout';
import { Text } from './Text';

const asPercent = (fraction: number): DimensionValue =>
  `${Math.min(1, fraction) * 100}%`;

/** A picture of a figure that is also written nearby. `peg` marks a level to reach. */
export function Meter({
  fraction,
  colour,
  peg,
}: {
  fraction: number;
  colour: Colour;
  peg?: number;
}) {
  const styles = useStyles();
  const fill = {
    width: asPercent(fraction),
    backgroundColor: usePalette()[colour],
  };
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, fill]} />
      {peg !== undefined && (
        <View style={[styles.peg, { left: asPercent(peg) }]} />
      )}
    </View>
  );
}

export function Progress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Stack gap={4}>
        <Split end={<Text variant="status">{`${percent}%`}</Text>}>
          <Text variant="status">{label}</Text>
        </Split>
        <Meter fraction={fraction} colour="link" />
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    height: 10,
    marginVertical: 3,
    borderRadius: 5,
    backgroundColor: palette.muted,
  },
  fill: { height: 10, borderRadius: 5 },
  peg: {
    position: 'absolute',
    top: -4,
    width: 3,
    height: 18,
    marginLeft: -1.5,
    borderRadius: 2,
    backgroundColor: palette.text,
  },
}));
