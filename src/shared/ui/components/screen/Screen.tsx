import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { COLUMN, themedStyles } from '../../theme';
import { IsPinnedContext } from '../Text';
import { Footer } from './Footer';
import { SheetSlot } from './SheetSlot';
import { Toasts } from './Toasts';

interface Props {
  /** Stays at the top while the rest scrolls. */
  header?: ReactNode;
  children: ReactNode;
  /** Stays just above the buttons. */
  status?: ReactNode;
  buttons?: ReactNode;
  /** An open sheet. The screen under it is hidden from screen readers. */
  sheet?: ReactNode;
}

export function Screen({ header, children, status, buttons, sheet }: Props) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const clearance = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    // Drawn edge to edge, Android no longer resizes for the keyboard either.
    paddingBottom: useKeyboardHeight() || (buttons ? 0 : bottom),
  };
  return (
    <View style={styles.screen}>
      <View aria-hidden={Boolean(sheet)} style={[styles.fill, clearance]}>
        <View style={styles.header}>
          <IsPinnedContext value>{header}</IsPinnedContext>
        </View>
        <View style={styles.fill}>
          {children}
          {!sheet && <Toasts />}
        </View>
        {buttons ? <Footer status={status}>{buttons}</Footer> : null}
      </View>
      <SheetSlot>{sheet}</SheetSlot>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  fill: { flex: 1 },
  header: { ...COLUMN, gap: 8, paddingVertical: 8 },
}));
