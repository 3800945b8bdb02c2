import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { COLUMN, themedStyles } from '../../theme';
import { IsPinnedContext } from '../Text';

interface Props {
  /** Stays in view just above the buttons. */
  status?: ReactNode;
  children: ReactNode;
}

/** The main buttons, in reach of a thumb and clear of the home bar. */
export function Footer({ status, children }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const clearance = { paddingBottom: useKeyboardHeight() > 0 ? 0 : bottom };
  return (
    <View style={[styles.footer, clearance]}>
      <View style={styles.column}>
        <IsPinnedContext value>
          {status}
          <View style={styles.buttons}>{children}</View>
        </IsPinnedContext>
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  footer: {
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  column: { ...COLUMN, gap: 10, paddingVertical: 12 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
  },
}));
