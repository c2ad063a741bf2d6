import type {LocalPeriod, ReservationBatchInput} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {
  useBatchCheck,
  useCreateReservationBatch,
} from '../../hooks/useReservationBatches';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {getRefusalDetails} from '../../utils/refusals';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {PageContainer} from '../common/PageContainer';
import {Text} from '../common/Text';
import {useToast} from '../common/ToastProvider';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {BatchItemRow} from './BatchItemRow';
import {BatchPeriodCard} from './BatchPeriodCard';
import {FreeItemChooser} from './FreeItemChooser';
import {createPeriodDraft, getDraftPeriod} from './periodDraft';
import {QuoteStatus} from './QuoteStatus';
import {getRequestFailure} from './requestFailure';

type BatchItem = ReservationBatchInput['items'][number];

interface ReserveManyFormProps {
  groupId: string;
  initialItems: BatchItem[];
  initialPeriod?: Partial<LocalPeriod>;
}

export function ReserveManyForm({
  groupId,
  initialItems,
  initialPeriod = {},
}: ReserveManyFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [items, setItems] = useState(initialItems);
  const [draft, setDraft] = useState(() => createPeriodDraft(initialPeriod));
  const allowLeaving = useDiscardGuard(items.length > initialItems.length);

  const period = getDraftPeriod(draft);
  const input = period && items.length > 0 ? {groupId, items, ...period} : null;
  const check = useBatchCheck(input);
  const creation = useCreateReservationBatch();
  const {error, isRefused} = getRequestFailure(input, check, creation);
  const references = items.map(({itemId}) => ({itemId, groupId}));
  const [firstItem] = references;

  function addItem(itemId: string): void {
    setItems(current =>
      current.some(item => item.itemId === itemId)
        ? current
        : [...current, {itemId, qty: 1}],
    );
  }

  function removeItem(itemId: string): void {
    setItems(current => current.filter(item => item.itemId !== itemId));
  }

  function changeQty(itemId: string, qty: number): void {
    setItems(current =>
      current.map(item => (item.itemId === itemId ? {itemId, qty} : item)),
    );
  }

  function reserveItems(): void {
    if (input) {
      creation.mutate(input, {
        onSuccess() {
          showToast(t('loans.batch.results.reserve'));
          allowLeaving();
          navigation.popTo('MyLoans', {tab: 'current'});
        },
      });
    }
  }

  const footer = (
    <>
      <QuoteStatus
        draft={draft}
        isChecking={check.isPending}
        error={error}
        namesItem
        onRetry={error === check.error ? check.refetch : reserveItems}
        onSelectPeriod={nextPeriod => setDraft(createPeriodDraft(nextPeriod))}
      />
      <Button
        title={t('loans.batch.submit', {count: items.length})}
        disabled={!isOnline || !input || isRefused}
        loading={creation.isPending}
        onPress={reserveItems}
      />
    </>
  );

  return (
    <PageContainer footer={firstItem && footer}>
      <Card title={t('loans.batch.items')}>
        {!firstItem && (
          <Text color="secondaryText">{t('loans.batch.noItems')}</Text>
        )}
        {items.map(({itemId, qty}) => (
          <BatchItemRow
            key={itemId}
            itemId={itemId}
            qty={qty}
            isRefused={getRefusalDetails(error)?.itemId === itemId}
            onQtyChange={nextQty => changeQty(itemId, nextQty)}
            onRemove={() => removeItem(itemId)}
          />
        ))}
        <FreeItemChooser
          multiple
          groupId={groupId}
          selectedIds={items.map(item => item.itemId)}
          onSelect={addItem}
          onDeselect={removeItem}
        />
      </Card>
      {firstItem && (
        <BatchPeriodCard
          firstItem={firstItem}
          items={references}
          value={draft}
          onChange={setDraft}
        />
      )}
    </PageContainer>
  );
}
