import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {savePendingRoute} from './pendingRoute';
import type {RouteTarget} from './types';
import {useAppNavigation} from './useAppNavigation';

interface RedirectProps {
  to: 'GroupPicker' | 'Home' | 'SignIn';
  /** Opened after the next sign-in. */
  pendingRoute?: RouteTarget;
}

/** Replaces the whole stack when its screen is the current one. */
export function Redirect({to, pendingRoute}: RedirectProps): null {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      if (pendingRoute) {
        savePendingRoute({
          name: pendingRoute.name,
          params: pendingRoute.params,
        });
      }
      navigation.reset({routes: [{name: to}]});
    }, [navigation, pendingRoute, to]),
  );
  return null;
}
