import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import {
  BackHandler,
  Keyboard,
  type LayoutChangeEvent,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { KeepInViewContext, useFieldInView } from '../../hooks/useFieldInView';
import { useStableCallback } from '../../hooks/useStableCallback';
import { COLUMN, themedStyles } from '../../theme';
import { IconButton } from '../Button';
import { type InputComponent, InputContext } from '../form/TextField';
import { Text } from '../Text';
import { Footer } from './Footer';
import { IsClosingContext, SLIDE_MS } from './SheetSlot';
import { Toasts } from './Toasts';

const HANDLE_HEIGHT = 16;
const SLIDE = { duration: SLIDE_MS };

export interface SheetProps {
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
}: SheetProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isClosing = useContext(IsClosingContext);
  const sheet = useRef<BottomSheet>(null);
  const { content, keepInView, scrollProps } = useFieldInView();
  const [height, measure] = useSummedHeight();
  const close = useStableCallback(() => isClosing || onClose());

  // The library also reports each time the keyboard moves the sheet.
  const settled = useRef(false);
  const reportOpened = useStableCallback(() => {
    if (!settled.current && !isClosing) {
      settled.current = true;
      onOpened?.();
    }
  });

  useAnnouncement(title);
  useBackFirst(close);
  useEffect(() => {
    Keyboard.dismiss();
    if (isClosing) {
      sheet.current?.forceClose();
    }
  }, [isClosing]);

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
      <BottomSheet
        ref={sheet}
        snapPoints={[height]}
        enableDynamicSizing={false}
        enablePanDownToClose={!hasUnsavedText}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        topInset={top + 8}
        animationConfigs={SLIDE}
        // By default a screen reader meets the whole sheet as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Background}
        handleComponent={Handle}
        onChange={reportOpened}
        onClose={close}
      >
        <View onLayout={measure('header')} style={styles.header}>
          <View style={styles.fill}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" colour="secondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton label="Close" icon={X} onPress={close} />
        </View>
        <View style={styles.fill}>
          <BottomSheetScrollView {...scrollProps}>
            <View
              ref={content}
              onLayout={measure('content')}
              style={styles.content}
            >
              <InputContext value={BottomSheetTextInput as InputComponent}>
                <KeepInViewContext value={keepInView}>
                  {children}
                </KeepInViewContext>
              </InputContext>
            </View>
          </BottomSheetScrollView>
        </View>
        <Footer status={status} onLayout={measure('footer')}>
          {buttons}
        </Footer>
      </BottomSheet>
      {!isClosing && <Toasts top={top} />}
    </View>
  );
}

/** The library sizes a sheet to one scrolling view, not to a fixed header and footer too. */
function useSummedHeight() {
  const [parts, setParts] = useState({ header: 52, content: 240, footer: 77 });
  const measure = (part: keyof typeof parts) => (event: LayoutChangeEvent) => {
    const height = Math.ceil(event.nativeEvent.layout.height);
    setParts(last =>
      last[part] === height ? last : { ...last, [part]: height },
    );
  };
  return [
    HANDLE_HEIGHT + parts.header + parts.content + parts.footer,
    measure,
  ] as const;
}

/** Android's back closes the sheet, and iOS's back swipe waits until it has. */
function useBackFirst(onBack: () => void) {
  const navigation = useAppNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  useEffect(() => {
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
  }, [onBack]);
}

function Background() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  closing: { pointerEvents: 'box-only' },
  scrim: { backgroundColor: palette.scrim },
  background: {
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: palette.card,
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  grip: {
    width: 40,
    height: 4,
    marginBottom: 2,
    borderRadius: 2,
    backgroundColor: palette.outline,
  },
  header: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    paddingBottom: 4,
  },
  fill: { flex: 1 },
  content: { ...COLUMN, gap: 12, paddingBottom: 12 },
}));
