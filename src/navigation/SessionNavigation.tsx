import {NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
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
  useProfileSync();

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
      onStateChange={state => onRouteChange(state?.routes[state.index]?.name)}>
      <ToastProvider>
        <ConfirmProvider>
          <CardSessionFrame>
            <RootStack />
          </CardSessionFrame>
          {profile && <LocalReminderSync />}
        </ConfirmProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
