import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {layoutStyles, type ColorName} from '../../theme';
import {Card} from '../common/Card';
import {Text} from '../common/Text';

interface ImportCountsProps {
  counts: {label: string; count: number; color: ColorName}[];
  children?: ReactNode;
}

export function ImportCounts({
  counts,
  children,
}: ImportCountsProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  return (
    <Card>
      <View aria-live="polite" style={[layoutStyles.row, styles.row]}>
        {counts.map(({label, count, color}) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={t('common.labelledValue', {
              label,
              value: formatNumber(count),
            })}
            style={layoutStyles.fill}>
            <Text
              variant="heading"
              color={count > 0 ? color : 'secondaryText'}
              bold
              centered>
              {formatNumber(count)}
            </Text>
            <Text variant="caption" centered>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
});
