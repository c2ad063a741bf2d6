import type {Item} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {layoutStyles} from '../../theme';
import {Text} from '../common/Text';

export function ItemTerms({item}: {item: Item}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const terms = [
    item.price && item.currency
      ? t('loans.reserve.pricePerDay', {
          price: formatMoney(item.price, item.currency),
        })
      : t('loans.reserve.free'),
    t('loans.reserve.maxDays', {count: item.maxDays}),
  ];
  return (
    <View style={layoutStyles.fill}>
      <Text variant="title" role="heading" aria-level={2} numberOfLines={2}>
        {item.name}
      </Text>
      <Text color="secondaryText">{terms.join(' · ')}</Text>
    </View>
  );
}
