import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { memo, useContext, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeepInViewContext, useFieldInView } from '../../hooks/useFieldInView';
import { createSlots } from '../../slots';
import { COLUMN, themedStyles } from '../../theme';
import { type InputComponent, InputContext } from '../form/InputField';
import { Footer } from './Footer';
import { IsClosingContext, SLIDE_MS } from './SheetSlot';

const HANDLE_HEIGHT = 16;
const SLIDE = { duration: SLIDE_MS };

type PartName = 'header' | 'content' | 'footer';

export const [PanelSlots, PanelSlot] = createSlots<
  'header' | 'content' | 'status' | 'buttons'
>();

interface Props {
  isDraggable: boolean;
  onOpened(): void;
  onDraggedAway(): void;
}

/** The panel that slides up, as tall as its parts and rising with the keyboard. */
export const SheetPanel = memo(function SlidingPanel({
  isDraggable,
  onOpened,
  onDraggedAway,
}: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isClosing = useContext(IsClosingContext);
  const sheet = useRef<BottomSheet>(null);
  const settled = useRef(false);
  const { content, keepInView, scrollProps } = useFieldInView();
  const [height, measure] = useSummedHeight();

  useEffect(() => {
    if (isClosing) {
      sheet.current?.forceClose();
    }
  }, [isClosing]);

  // The library also reports each time the keyboard moves the sheet.
  function reportFirstRest() {
    if (!settled.current) {
      settled.current = true;
      onOpened();
    }
  }

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={[height]}
      enableDynamicSizing={false}
      enablePanDownToClose={isDraggable}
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
      onChange={reportFirstRest}
      onClose={onDraggedAway}
    >
      <View onLayout={measure('header')}>
        <PanelSlot name="header" />
      </View>
      <View style={styles.window}>
        <BottomSheetScrollView {...scrollProps}>
          <View
            ref={content}
            onLayout={measure('content')}
            style={styles.content}
          >
            <InputContext value={BottomSheetTextInput as InputComponent}>
              <KeepInViewContext value={keepInView}>
                <PanelSlot name="content" />
              </KeepInViewContext>
            </InputContext>
          </View>
        </BottomSheetScrollView>
      </View>
      <View onLayout={measure('footer')}>
        <Footer status={<PanelSlot name="status" />}>
          <PanelSlot name="buttons" />
        </Footer>
      </View>
    </BottomSheet>
  );
});

/** The library sizes a sheet to one scrolling view, not to a fixed header and footer too. */
function useSummedHeight() {
  const [parts, setParts] = useState({ header: 52, content: 240, footer: 77 });
  const measure = (part: PartName) => (event: LayoutChangeEvent) => {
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
  // The library's scroll view does not clip, and would draw over the header.
  window: { flex: 1, overflow: 'hidden' },
  content: { ...COLUMN, gap: 12, paddingBottom: 12 },
}));
