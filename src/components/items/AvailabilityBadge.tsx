import type {ItemSummary} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {StatusBadge} from '../common/StatusBadge';

export function AvailabilityBadge({
  item: {availableQty, stock},
}: {
  item: ItemSummary;
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  if (availableQty === 0) {
    return (
      <StatusBadge
        tone="warning"
        icon="schedule"
        title={t('items.availability.none')}
      />
    );
  }
  const title =
    stock === 1
      ? t('items.availability.single')
      : t('items.availability.multiple', {
          availableQty: formatNumber(availableQty),
          stock: formatNumber(stock),
        });
  return <StatusBadge tone="success" icon="check" title={title} />;
}
