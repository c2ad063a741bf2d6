import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {usePlatform} from '../../context/PlatformContext';
import {useCardIdleTimeout} from '../../hooks/useCardIdleTimeout';
import {layoutStyles} from '../../theme';
import {CardSessionBar} from './CardSessionBar';
import {IdleWarning} from './IdleWarning';

export function ActiveCardSession({
  children,
}: PropsWithChildren): ReactElement | null {
  const {ActivityMonitor} = usePlatform();
  const {isChecked, warningSeconds, recordActivity, dismissWarning} =
    useCardIdleTimeout();
  const insets = useSafeAreaInsets();
  // CardSessionBar occupies the bottom inset.
  const contentInsets = useMemo(() => ({...insets, bottom: 0}), [insets]);

  if (!isChecked) {
    return null;
  }
  return (
    <ActivityMonitor onActivity={recordActivity}>
      <View style={layoutStyles.fill}>
        <SafeAreaInsetsContext value={contentInsets}>
          {children}
        </SafeAreaInsetsContext>
        {warningSeconds !== null && (
          <IdleWarning
            remainingSeconds={warningSeconds}
            onDismiss={dismissWarning}
          />
        )}
      </View>
      <CardSessionBar />
    </ActivityMonitor>
  );
}
