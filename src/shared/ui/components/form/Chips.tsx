import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import { themedStyles, TOUCH_TARGET } from '../../theme';
import { type Glyph, Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Given only for one of a set, where it makes the chip a radio button. */
  isChosen?: boolean;
  icon?: Glyph;
}

export function Chip({ label, onPress, isChosen, icon }: ChipProps) {
  const isNarrow = useWindowDimensions().width < 380;
  const styles = useStyles();
  return (
    <Touch
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.chip, isNarrow && styles.tight, isChosen && styles.chosen]}
    >
      <Text variant="chip" colour={isChosen ? 'onPrimary' : 'text'}>
        {label}
      </Text>
      {icon && <Icon glyph={icon} size={16} />}
    </Touch>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

interface ChoiceProps<T> {
  label: string;
  options: readonly T[];
  labelOf?(option: T): string;
  value: T | null;
  onChange(option: T): void;
}

export function Choice<T extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<T>) {
  const choose = useStableCallback(onChange);
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => (
        <Chip
          key={option}
          label={labelOf?.(option) ?? String(option)}
          isChosen={option === value}
          onPress={() => choose(option)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 6,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.muted,
  },
  tight: { paddingHorizontal: 10 },
  chosen: { backgroundColor: palette.primary },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
