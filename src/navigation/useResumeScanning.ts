import {useSession} from '../context/SessionContext';
import {useAppNavigation} from './useAppNavigation';

/** Returns a function that closes a screen that a card user opened by scanning, so the next scan needs no tap. */
export function useResumeScanning(): () => void {
  const navigation = useAppNavigation();
  const {isCardSession} = useSession();
  return () => {
    const {routes, index} = navigation.getState();
    if (
      isCardSession &&
      navigation.isFocused() &&
      routes[index - 1]?.name === 'Scan'
    ) {
      navigation.goBack();
    }
  };
}
