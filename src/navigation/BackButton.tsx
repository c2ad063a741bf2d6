import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../components/common/IconButton';
import {spacing, type ColorName} from '../theme';
import {useAppNavigation} from './useAppNavigation';

export function BackButton({
  color = 'onPrimary',
}: {
  color?: ColorName;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="arrow-back"
      color={color}
      label={t('app.back')}
      onPress={() => navigation.goBack()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {marginHorizontal: spacing.xs}});
