import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useItem} from '../../hooks/useItems';
import {useItemLending} from '../../hooks/useLending';
import type {ItemReference} from '../../services/lendingApi';
import {Card} from '../common/Card';
import {QueryState} from '../common/QueryState';
import type {PeriodDraft} from './periodDraft';
import {PeriodPicker} from './PeriodPicker';

interface BatchPeriodCardProps {
  /** Supplies today and the slots. The server checks every item. */
  firstItem: ItemReference;
  items: ItemReference[];
  value: PeriodDraft;
  onChange: (draft: PeriodDraft) => void;
}

export function BatchPeriodCard({
  firstItem,
  ...pickerProps
}: BatchPeriodCardProps): ReactElement {
  const {t} = useTranslation();
  const query = useItemLending(firstItem);
  const allowsHourly = useItem(firstItem.itemId).data?.hourly ?? false;
  return (
    <Card title={t('loans.batch.dates')}>
      <QueryState query={query} compact>
        {lending => (
          <PeriodPicker
            {...pickerProps}
            lending={lending}
            allowsHourly={allowsHourly}
          />
        )}
      </QueryState>
    </Card>
  );
}
