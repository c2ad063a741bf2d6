import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {fontSizes, useColors} from '../theme';
import {BackButton} from './BackButton';
import {routeNames, routes} from './routes';
import {RouteScreen} from './RouteScreen';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// The library's browser button has an English-only name and a target under 44 points.
const renderHeaderLeft = Platform.select({
  web: ({canGoBack}: {canGoBack?: boolean}) => canGoBack && <BackButton />,
});

export function RootStack(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Stack.Navigator
      screenOptions={{
        headerStyle: {backgroundColor: colors.primaryFill},
        headerTintColor: colors.onPrimary,
        headerTitleStyle: {
          fontFamily: Platform.select({web: 'System'}),
          fontWeight: 'bold',
          fontSize: fontSizes.title,
        },
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        // The menu would skip the confirmation of a form with unsaved changes.
        headerBackButtonMenuEnabled: false,
        headerLeft: renderHeaderLeft,
      }}>
      {routeNames.map(name => (
        <Stack.Screen
          key={name}
          name={name}
          component={RouteScreen}
          options={{
            title: t(routes[name].titleKey),
            headerShown: !routes[name].isHeaderless,
          }}
        />
      ))}
    </Stack.Navigator>
  );
}
