import { Children, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, themedStyles } from '../../theme';
import { Text } from '../Text';

interface Props {
  /** Null where the field's placeholder says it. */
  label: string | null;
  message?: string;
  hint?: string;
  children: ReactNode;
  /** Choices to tap, under the message. */
  offers?: ReactNode;
  ref?: Ref<View>;
  onLayout?(): void;
}

/** A label above a control, and its message or hint below. */
export function FieldFrame({
  label,
  message,
  hint,
  children,
  offers,
  ref,
  onLayout,
}: Props) {
  const styles = useFieldStyles();
  useAnnouncement(message && `${label}: ${message}`);
  return (
    <View ref={ref} onLayout={onLayout} style={styles.frame}>
      {label !== null && <Text variant="label">{label}</Text>}
      {children}
      {message ? (
        <Text variant="status" colour="loss">
          {message}
        </Text>
      ) : null}
      {hint && !message ? (
        <Text variant="small" colour="secondary">
          {hint}
        </Text>
      ) : null}
      {offers}
    </View>
  );
}

/** Side by side, or one under the other once the text is large. */
export function FieldPair({ children }: { children: ReactNode }) {
  const styles = useFieldStyles();
  const share = { flexBasis: 132 * useWindowDimensions().fontScale };
  return (
    <View style={styles.pair}>
      {Children.map(
        children,
        field => field && <View style={[styles.half, share]}>{field}</View>,
      )}
    </View>
  );
}

export const useFieldStyles = themedStyles(palette => ({
  frame: { gap: 6 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 12 },
  half: { flexGrow: 1, flexShrink: 1 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: {
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: palette.link,
  },
  invalid: { borderColor: palette.loss },
  // A date needs the gap before its icon to stay on one line on a small phone.
  value: { flex: 1, marginRight: -8 },
}));
