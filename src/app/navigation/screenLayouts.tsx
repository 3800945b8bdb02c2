import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { IsInViewContext } from '../../shared/ui/hooks/useToast';
import { CrashGuard } from '../providers/CrashGuard';

interface Props {
  children: ReactNode;
}

/** Each screen has its own guard, so that one crash leaves Back up in reach. */
function Guarded({ children, onBack }: Props & { onBack?(): void }) {
  return (
    <IsInViewContext value={useIsFocused()}>
      <CrashGuard onBack={onBack}>{children}</CrashGuard>
    </IsInViewContext>
  );
}

/** The tab bar already keeps a tab clear of the home bar. */
function AboveTabBar({ children }: Props) {
  const insets = useSafeAreaInsets();
  const inside = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={inside}>{children}</SafeAreaInsetsContext>
  );
}

export function stackScreenLayout({
  children,
  navigation,
}: Props & { navigation: { goBack(): void } }) {
  return <Guarded onBack={navigation.goBack}>{children}</Guarded>;
}

export function tabScreenLayout({ children }: Props) {
  return (
    <AboveTabBar>
      <Guarded>{children}</Guarded>
    </AboveTabBar>
  );
}
