import type { ReactNode } from 'react';
import {
  FlatList,
  type FlatListProps,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeepInViewContext, useFieldInView } from '../../hooks/useFieldInView';
import { COLUMN } from '../../theme';

export function ScreenScroll({ children }: { children: ReactNode }) {
  const { content, keepInView, scrollProps } = useFieldInView();
  return (
    <ScrollView
      {...scrollProps}
      scrollEventThrottle={16}
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.filling}
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, styles.spaced]}
      >
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

/** For content that can be long: only the rows near the screen are mounted. */
export function ScreenList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      // Small batches leave room for a tap between them.
      maxToRenderPerBatch={2}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
  // The room at the end lets the last row scroll clear of a toast.
  content: { ...COLUMN, flexGrow: 1, paddingTop: 4, paddingBottom: 64 },
  spaced: { gap: 12 },
});
