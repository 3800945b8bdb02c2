import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { faultOf } from '../../../application/ports/StorageError';
import type { Query } from '../../hooks/useQuery';
import { usePalette } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';
import { ScreenScroll } from './scrolling';

// Most loads end sooner, and a spinner that only flashes reads as a fault.
const SPINNER_DELAY_MS = 250;

function Spinner() {
  const { link } = usePalette();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isShown ? (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={link}
      style={styles.spinner}
    />
  ) : null;
}

/** Stands in for content that is loading, failed to load, or (as null) is gone. */
export function Waiting({ query }: { query?: Query<unknown> }) {
  if (query?.error) {
    const message =
      faultOf(query.error) === 'damaged'
        ? 'Part of the data file is damaged. Restore a backup from Settings.'
        : 'Nothing has been changed or lost.';
    return (
      <ScreenScroll>
        <EmptyState
          icon={CircleAlert}
          title="Could not load this"
          message={message}
        >
          <Button label="Try again" onPress={query.retry} />
        </EmptyState>
      </ScreenScroll>
    );
  }
  if (query?.data === null) {
    return (
      <ScreenScroll>
        <EmptyState
          icon={SearchX}
          title="No longer here"
          message="It has been deleted or replaced. Go back to carry on."
        />
      </ScreenScroll>
    );
  }
  return <Spinner />;
}

interface Props<T> {
  title: string;
  query: Query<T | null>;
  children(data: T): ReactNode;
}

/** For a screen, such as a form, that cannot start before its data is there. */
export function Loaded<T extends object>({ title, query, children }: Props<T>) {
  return query.data ? (
    children(query.data)
  ) : (
    <Screen header={<Header title={title} />}>
      <Waiting query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 24 } });
