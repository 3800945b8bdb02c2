import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { type Services, ServicesContext } from '../shared/ui/services';
import { SchemeContext } from '../shared/ui/theme';
import { Start } from './bootstrap/Start';
import { ConfirmProvider } from './providers/ConfirmProvider';
import { CrashGuard } from './providers/CrashGuard';
import { ToastProvider } from './providers/ToastProvider';
import { TodayProvider } from './providers/TodayProvider';

export function App({ services }: { services: Services }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SchemeContext value={isDark ? 'dark' : 'light'}>
          <ServicesContext value={services}>
            <CrashGuard>
              <TodayProvider>
                <ToastProvider>
                  <ConfirmProvider>
                    <Start />
                  </ConfirmProvider>
                </ToastProvider>
              </TodayProvider>
            </CrashGuard>
          </ServicesContext>
        </SchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
