import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useItem} from '../../hooks/useItems';
import {BorderedRow} from '../common/BorderedRow';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {QueryFallback} from '../common/QueryFallback';
import {Stepper} from '../common/Stepper';
import {Thumbnail} from '../common/Thumbnail';

interface BatchItemRowProps {
  itemId: string;
  qty: number;
  /** Marks the item that the current refusal names. */
  isRefused: boolean;
  onQtyChange: (qty: number) => void;
  onRemove: () => void;
}

export function BatchItemRow({
  itemId,
  qty,
  isRefused,
  onQtyChange,
  onRemove,
}: BatchItemRowProps): ReactElement {
  const {t} = useTranslation();
  const query = useItem(itemId);
  const item = query.data;
  const itemName = item?.name ?? t('loans.lend.item');

  function renderDetails(): ReactElement | null {
    if (!item) {
      return query.error && <QueryFallback query={query} compact />;
    }
    // A repeated loan's qty can exceed the current stock.
    return Math.max(item.stock, qty) > 1 ? (
      <Stepper
        label={t('loans.quantity')}
        hint={t('loans.reserve.inStock', {stock: item.stock})}
        min={1}
        max={item.stock}
        value={qty}
        onChange={onQtyChange}
      />
    ) : null;
  }

  return (
    <BorderedRow
      title={itemName}
      leading={<Thumbnail url={item?.thumbnailUrl ?? null} size={36} />}
      trailing={
        <>
          {isRefused && <Icon name="error-outline" color="error" />}
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('loans.batch.removeItem', {itemName})}
            onPress={onRemove}
          />
        </>
      }>
      {renderDetails()}
    </BorderedRow>
  );
}
