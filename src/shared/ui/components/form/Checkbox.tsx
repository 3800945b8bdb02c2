import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER, themedStyles } from '../../theme';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

interface Props {
  label: string;
  /** What a screen reader adds after the label. */
  hint?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** A Row, which then ticks the box too. */
  children?: ReactNode;
}

export function Checkbox({
  label,
  hint,
  isChecked,
  onChange,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <Touch
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon glyph={Check} colour="onPrimary" size={18} />}
      </View>
      {children ? <View style={styles.row}>{children}</View> : null}
    </Touch>
  );
}

const useStyles = themedStyles(palette => ({
  target: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
    borderColor: palette.outline,
  },
  checked: { borderColor: palette.primary, backgroundColor: palette.primary },
  row: { flex: 1 },
}));
