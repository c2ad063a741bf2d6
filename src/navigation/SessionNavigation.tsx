import {
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardSessionFrame} from '../components/cards/CardSessionFrame';
import {ConfirmProvider} from '../components/common/ConfirmProvider';
import {ToastProvider} from '../components/common/ToastProvider';
import {LocalReminderSync} from '../components/notifications/LocalReminderSync';
import {useAppearance} from '../context/AppearanceContext';
import {useSession} from '../context/SessionContext';
import {useProfileSync} from '../hooks/useProfile';
import {getNavigationTheme} from '../theme';
import {linking} from './linking';
import {navigationRef} from './navigationRef';
import {RootStack} from './RootStack';
import type {RouteTarget} from './types';

interface SessionNavigationProps {
  initialStack: RouteTarget[];
  onRouteChange: (routeName: string | undefined) => void;
}

/** Everything on screen that belongs to one session: its screens, dialogs and toasts. */
export function SessionNavigation({
  initialStack,
  onRouteChange,
}: SessionNavigationProps): ReactElement {
  const {t} = useTranslation();
  const {colorScheme} = useAppearance();
  const {profile} = useSession();
  const queryClient = useQueryClient();
  const screenCount = useRef(initialStack.length);
  useProfileSync();

  function handleStateChange(state: NavigationState | undefined): void {
    const stack = state?.routes ?? [];
    // A covered screen stays mounted, so uncovering it would not refetch its data.
    if (stack.length < screenCount.current) {
      void queryClient.refetchQueries(
        {type: 'active', stale: true},
        {cancelRefetch: false},
      );
    }
    screenCount.current = stack.length;
    onRouteChange(stack[stack.length - 1]?.name);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={getNavigationTheme(colorScheme)}
      linking={linking}
      initialState={{routes: initialStack}}
      documentTitle={{
        formatter: options =>
          [options?.title, t('app.name')].filter(Boolean).join(' · '),
      }}
      onStateChange={handleStateChange}>
      <ToastProvider>
        <CardSessionFrame>
          <ConfirmProvider>
            <RootStack />
          </ConfirmProvider>
        </CardSessionFrame>
        {profile && <LocalReminderSync />}
      </ToastProvider>
    </NavigationContainer>
  );
}
