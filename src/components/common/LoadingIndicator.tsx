import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {spacing, useColors} from '../../theme';

export function LoadingIndicator({
  compact = false,
}: {
  compact?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={compact ? 'small' : 'large'}
      color={colors.primary}
      style={compact ? styles.compact : styles.expanded}
    />
  );
}

const styles = StyleSheet.create({
  compact: {padding: spacing.md},
  expanded: {flexGrow: 1, padding: spacing.xl},
});
