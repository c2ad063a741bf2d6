import type {ItemSummary} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {Text} from '../common/Text';

/** Renders nothing for a free item. */
export function ItemPrice({
  item: {price, currency},
}: {
  item: ItemSummary;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  if (!price || !currency) {
    return null;
  }
  return (
    <Text bold color="primary">
      {t('items.pricePerDay', {price: formatMoney(price, currency)})}
    </Text>
  );
}
