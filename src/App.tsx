import './theme/global.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FeedbackHost } from './components/feedback/FeedbackHost';
import { showToast } from './components/feedback/feedbackStore';
import { AppShell } from './navigation/AppShell';
import { StartupFailure } from './navigation/StartupFailure';
import { ServicesContext, type Services } from './services/services';
import { createAppStore } from './store/appStore';
import { AppStoreContext } from './store/hooks';
import { PlanContextProvider } from './store/planContext';
import { useStoreLifecycle } from './store/useStoreLifecycle';
import { ThemeProvider } from './theme/ThemeProvider';

function createQueryClient(): QueryClient {
  // The device's offline flag can be wrong, so a request is attempted rather than paused.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: 1, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [store] = useState(() =>
    createAppStore({
      ...services,
      onEditRefused: (message) => showToast({ status: 'fail', message }),
    }),
  );
  useStoreLifecycle(store);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <ServicesContext value={services}>
            <AppStoreContext value={store}>
              <QueryClientProvider client={queryClient}>
                <PlanContextProvider>
                  <StatusBar style="auto" />
                  <View className="flex-1 items-center bg-page">
                    <View role="main" className="w-full max-w-column flex-1">
                      <ErrorBoundary renderFallback={(retry) => <StartupFailure onRetry={retry} />}>
                        <AppShell />
                      </ErrorBoundary>
                    </View>
                    <FeedbackHost />
                  </View>
                </PlanContextProvider>
              </QueryClientProvider>
            </AppStoreContext>
          </ServicesContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
