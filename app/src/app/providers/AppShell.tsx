import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Feedback, useNoSheetIsOpen } from '../../shared/components';
import { paperTheme } from '../../theme';
import { Crashed } from '../navigation/DeadEnds';

const AppFeedback = () => useNoSheetIsOpen() && <Feedback />;

export function AppShell({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaperProvider theme={paperTheme}>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
        <AppFeedback />
      </PaperProvider>
    </SafeAreaProvider>
  );
}
