import X from 'lucide-react-native/icons/x';
import { type ReactNode, useContext, useEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStableCallback } from '../../hooks/useStableCallback';
import { COLUMN, themedStyles } from '../../theme';
import { IconButton } from '../Button';
import { Titles } from './Header';
import { PanelSlots, SheetPanel } from './SheetPanel';
import { IsClosingContext } from './SheetSlot';
import { Toasts } from './Toasts';

interface Props {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** The live figure, which stays with the buttons above the keyboard. */
  status?: ReactNode;
  buttons: ReactNode;
  /** Dragging the sheet away cannot ask first, so it is off while this holds. */
  hasUnsavedText?: boolean;
  onOpened?(): void;
  /** Asks the owner to take the sheet away. */
  onClose(): void;
}

export function Sheet({
  title,
  subtitle,
  children,
  status,
  buttons,
  hasUnsavedText = false,
  onOpened,
  onClose,
}: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isClosing = useContext(IsClosingContext);
  const close = useStableCallback(() => isClosing || onClose());
  const reportOpened = useStableCallback(() => isClosing || onOpened?.());

  useAnnouncement(title);
  useBackFirst(close);
  useEffect(() => Keyboard.dismiss(), [isClosing]);

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Titles title={title} subtitle={subtitle} />
      </View>
      <IconButton label="Close" icon={X} onPress={close} />
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal={!isClosing}
      aria-hidden={isClosing}
      aria-label={title}
      onAccessibilityEscape={close}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={close}
        style={[StyleSheet.absoluteFill, !isClosing && styles.scrim]}
      />
      <PanelSlots value={{ header, content: children, status, buttons }}>
        <SheetPanel
          isDraggable={!hasUnsavedText}
          onOpened={reportOpened}
          onDraggedAway={close}
        />
      </PanelSlots>
      {!isClosing && <Toasts top={top} />}
    </View>
  );
}

/** Android's back closes the sheet, and iOS's back swipe waits until it has. */
function useBackFirst(onBack: () => void) {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (Platform.OS === 'ios') {
      navigation.setOptions({ gestureEnabled: false });
      return () => navigation.setOptions({ gestureEnabled: true });
    }
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [navigation, onBack]);
}

const useStyles = themedStyles(palette => ({
  closing: { pointerEvents: 'box-only' },
  scrim: { backgroundColor: palette.scrim },
  header: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    paddingBottom: 4,
  },
  titles: { flex: 1 },
}));
