import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {usePlatform} from '../../context/PlatformContext';
import {useCardIdleTimeout} from '../../hooks/useCardIdleTimeout';
import {layoutStyles} from '../../theme';
import {DialogWarningContext} from '../common/dialogWarningContext';
import {CardSessionBar} from './CardSessionBar';
import {IdleWarning} from './IdleWarning';

export function ActiveCardSession({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const {ActivityMonitor} = usePlatform();
  const {isChecked, warningSeconds, recordActivity, dismissWarning} =
    useCardIdleTimeout();
  const insets = useSafeAreaInsets();
  // CardSessionBar occupies the bottom inset.
  const contentInsets = useMemo(() => ({...insets, bottom: 0}), [insets]);
  const countdown =
    warningSeconds === null
      ? null
      : t('cards.session.idleCountdown', {count: warningSeconds});

  // Hidden rather than unmounted: a navigator that mounts after its container loses its initial redirect.
  return (
    <ActivityMonitor onActivity={recordActivity}>
      <View style={[layoutStyles.fill, !isChecked && styles.hidden]}>
        <SafeAreaInsetsContext value={contentInsets}>
          <DialogWarningContext value={countdown}>
            {children}
          </DialogWarningContext>
        </SafeAreaInsetsContext>
        {countdown !== null && (
          <IdleWarning countdown={countdown} onDismiss={dismissWarning} />
        )}
      </View>
      {isChecked && <CardSessionBar />}
    </ActivityMonitor>
  );
}

const styles = StyleSheet.create({hidden: {opacity: 0, pointerEvents: 'none'}});
