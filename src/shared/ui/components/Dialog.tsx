import { type ReactNode, useEffect, useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useStableCallback } from '../hooks/useStableCallback';
import { GUTTER, themedStyles } from '../theme';
import { Text } from './Text';

interface Props {
  title: string;
  children: ReactNode;
  actions?: ReactNode;
  /** Android's back button, or a screen reader's escape gesture. */
  onClose(): void;
}

const CLOSING_MS = 300;
const openDialogs = new Set<() => void>();

/** iOS never shows a dialog that was asked for while another was up, so that one closes first. */
function useTurn(onClose: () => void): boolean {
  const close = useStableCallback(onClose);
  const [isShown, setIsShown] = useState(() => openDialogs.size === 0);
  useEffect(() => {
    openDialogs.forEach(closeOther => closeOther());
    const timer = isShown
      ? undefined
      : setTimeout(() => setIsShown(true), CLOSING_MS);
    openDialogs.add(close);
    return () => {
      clearTimeout(timer);
      openDialogs.delete(close);
    };
  }, [close, isShown]);
  return isShown;
}

export function Dialog({ title, children, actions, onClose }: Props) {
  const styles = useStyles();
  return (
    <Modal
      visible={useTurn(onClose)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim} onAccessibilityEscape={onClose}>
        <View style={styles.dialog}>
          <ScrollView
            tabIndex={0}
            style={styles.scroll}
            contentContainerStyle={styles.content}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 56,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 358,
    gap: 20,
    paddingVertical: 20,
    borderRadius: 16,
    backgroundColor: palette.card,
  },
  scroll: { flexGrow: 0, outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: 12, paddingHorizontal: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingHorizontal: 20,
  },
}));
