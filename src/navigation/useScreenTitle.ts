import {useLayoutEffect} from 'react';
import {useAppNavigation} from './useAppNavigation';

/** Overrides the route's titleKey in the header and the browser tab. */
export function useScreenTitle(title: string): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);
}
