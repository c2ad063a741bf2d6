import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common/EmptyState';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryFallback} from '../../components/common/QueryFallback';
import {useToast} from '../../components/common/ToastProvider';
import {useItemScan} from '../../hooks/useItemScan';
import {useLoanErrorText} from '../../hooks/useLoanErrorText';
import type {ScreenProps} from '../../navigation/types';
import type {ItemScanResult} from '../../services/itemScan';
import {hasErrorCode} from '../../utils/ApiError';

/** The target of an item's QR code. It replaces itself, so Back and reload do not repeat a pickup. */
export default function ItemCodeScreen({
  route,
  navigation,
}: ScreenProps<'ItemCode'>): ReactElement {
  const {qrCode} = route.params;
  const {t} = useTranslation();
  const showToast = useToast();
  const getLoanErrorText = useLoanErrorText();
  const {mutate, error} = useItemScan();

  function openItem({reference, itemName, pickup}: ItemScanResult): void {
    if (pickup?.status === 'fulfilled') {
      showToast(t('scan.pickedUp', {name: itemName}));
    } else if (pickup) {
      showToast(getLoanErrorText(pickup.reason), 'error');
    }
    navigation.replace('ItemDetail', reference);
  }

  function scanCode(code: string): void {
    mutate(code, {onSuccess: openItem});
  }

  const handleCodeChange = useEffectEvent(scanCode);
  useEffect(() => handleCodeChange(qrCode), [qrCode]);

  return (
    <PageContainer centered>
      {hasErrorCode(error, 'not_found', 'forbidden', 'validation_failed') ? (
        <EmptyState
          icon="search-off"
          title={t('scan.itemNotFound.title')}
          message={t('scan.itemNotFound.message')}
          action={{
            title: t('scan.scanAnotherCode'),
            onPress: () => navigation.popTo('Scan'),
          }}
        />
      ) : (
        <QueryFallback
          query={{error, isFetching: !error, refetch: () => scanCode(qrCode)}}
        />
      )}
    </PageContainer>
  );
}
