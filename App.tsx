import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ActiveGroupProvider} from './src/context/ActiveGroupContext';
import {AppearanceProvider} from './src/context/AppearanceContext';
import {PlatformProvider} from './src/context/PlatformContext';
import {SessionProvider} from './src/context/SessionContext';
import {useLaunchState} from './src/hooks/useLaunchState';
import {AppNavigation} from './src/navigation/AppNavigation';
import type {PlatformAdapters} from './src/platform/types';
import {queryClient} from './src/services/queryClient';

export default function App({
  adapters,
}: {
  adapters: PlatformAdapters;
}): ReactElement | null {
  const launchState = useLaunchState(adapters);
  if (!launchState) {
    return null;
  }
  return (
    <PlatformProvider value={adapters}>
      <SafeAreaProvider>
        <AppearanceProvider initialPreferences={launchState.preferences}>
          <QueryClientProvider client={queryClient}>
            <SessionProvider>
              <ActiveGroupProvider initialGroupId={launchState.activeGroupId}>
                <AppNavigation launchLink={launchState.link} />
              </ActiveGroupProvider>
            </SessionProvider>
          </QueryClientProvider>
        </AppearanceProvider>
      </SafeAreaProvider>
    </PlatformProvider>
  );
}
