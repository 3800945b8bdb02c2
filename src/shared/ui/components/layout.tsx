import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface SplitProps {
  children: ReactNode;
  end: ReactNode;
  /** Gives the start its full width too, for when both sides are figures. */
  isStartWhole?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Words at the start, a figure at the end. A figure that cannot fit drops below. */
export function Split({
  children,
  end,
  isStartWhole = false,
  style,
}: SplitProps) {
  return (
    <View style={[styles.split, style]}>
      <View style={isStartWhole ? styles.whole : styles.start}>{children}</View>
      {end ? <View style={styles.end}>{end}</View> : null}
    </View>
  );
}

/** Things side by side, going on to another line when they must. */
export function Inline({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  return <View style={[styles.inline, style]}>{children}</View>;
}

export function Stack({
  children,
  gap = 12,
}: {
  children: ReactNode;
  gap?: number;
}) {
  return <View style={{ gap }}>{children}</View>;
}

const styles = StyleSheet.create({
  split: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  start: { flex: 1, minWidth: '36%' },
  whole: { flexGrow: 1, maxWidth: '100%' },
  end: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end' },
  inline: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
});
