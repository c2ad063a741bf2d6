import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {createThemedStyles, spacing} from '../../theme';
import {EmptyState} from '../common/EmptyState';

interface IdleWarningProps {
  countdown: string;
  onDismiss: () => void;
}

/** An overlay instead of a Dialog, because iOS cannot present a second modal beside an open one. */
export function IdleWarning({
  countdown,
  onDismiss,
}: IdleWarningProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const title = t('cards.session.idleTitle');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View role="alert" style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <EmptyState
        icon="timer"
        tone="warning"
        title={title}
        message={countdown}
        action={{title: t('cards.session.keepGoing'), onPress: onDismiss}}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.backdrop,
  },
}));
