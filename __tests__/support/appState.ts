import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

/** Emits a change event to the listeners that are still subscribed to the preset's AppState mock. */
export async function setAppState(state) {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(
      ([eventName], index) =>
        eventName === 'change' &&
        results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  AppState.currentState = state;
  await act(async () => listeners.forEach(listener => listener(state)));
}
