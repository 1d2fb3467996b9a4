import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { WeatherRefresher } from '../features/packing/WeatherRefresher';
import { ReminderSync } from '../flows/reminders/ReminderSync';
import { useAppState, useAppStore } from '../store/hooks';
import { usePalette } from '../theme/ThemeProvider';
import { useAppFonts } from '../theme/useAppFonts';
import { LINKING } from './linking';
import { RootNavigator } from './RootNavigator';
import { SaveFailureBanner } from './SaveFailureBanner';
import { StartupFailure } from './StartupFailure';

const DOCUMENT_TITLE = { formatter: (): string => 'Runup' };

export function AppShell(): ReactElement | null {
  const areFontsReady = useAppFonts();
  const isLoading = useAppState((state) => state.loadStatus === 'loading');
  const hasLoadFailed = useAppState((state) => state.loadStatus === 'failed');
  const { load } = useAppStore();
  const palette = usePalette();
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [palette],
  );

  if (!areFontsReady || isLoading) return null;
  if (hasLoadFailed) return <StartupFailure onRetry={load} />;
  return (
    <NavigationContainer theme={theme} linking={LINKING} documentTitle={DOCUMENT_TITLE}>
      <RootNavigator />
      <SaveFailureBanner />
      {/* A failure in background work must not take the screens with it. */}
      <ErrorBoundary renderFallback={() => null}>
        <ReminderSync />
      </ErrorBoundary>
      <ErrorBoundary renderFallback={() => null}>
        <WeatherRefresher />
      </ErrorBoundary>
    </NavigationContainer>
  );
}
