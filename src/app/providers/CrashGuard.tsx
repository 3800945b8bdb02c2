import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '../../shared/ui/components/Button';
import { EmptyState } from '../../shared/ui/components/EmptyState';
import { Screen, ScreenScroll } from '../../shared/ui/components/screen';

interface Props {
  children: ReactNode;
  onBack?(): void;
}

/** Turns a render error into a way back. */
export class CrashGuard extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    const { children, onBack } = this.props;
    if (!this.state.hasCrashed) {
      return children;
    }
    return (
      <Screen>
        <ScreenScroll>
          <EmptyState
            icon={CircleAlert}
            title="Something went wrong"
            message="This screen could not be shown. Everything you saved is safe."
          >
            <Button
              label="Try again"
              onPress={() => this.setState({ hasCrashed: false })}
            />
            {onBack && (
              <Button label="Go back" kind="secondary" onPress={onBack} />
            )}
          </EmptyState>
        </ScreenScroll>
      </Screen>
    );
  }
}
