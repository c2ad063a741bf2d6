import {useNavigationState, useRoute} from '@react-navigation/native';
import {useSession} from '../context/SessionContext';
import {useAppNavigation} from './useAppNavigation';

/** Returns a function that goes back to the scanner, or null unless a card user opened this screen by scanning. */
export function useResumeScanning(): (() => void) | null {
  const navigation = useAppNavigation();
  const {key} = useRoute();
  const {isCardSession} = useSession();
  const followsScanner = useNavigationState(
    ({routes}) =>
      routes[routes.findIndex(route => route.key === key) - 1]?.name === 'Scan',
  );

  function resumeScanning(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return isCardSession && followsScanner ? resumeScanning : null;
}
