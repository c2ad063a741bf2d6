import type {ItemSummary, LocalPeriod} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useBorrowNow} from '../../hooks/useReservations';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useResumeScanning} from '../../navigation/useResumeScanning';
import type {ItemReference} from '../../services/lendingApi';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Callout} from '../common/Callout';
import {Dialog} from '../common/Dialog';
import {useToast} from '../common/ToastProvider';
import {
  buildLoanRequest,
  LoanTermsFields,
  type LoanTerms,
} from './LoanTermsFields';
import {OfflineNote} from './OfflineNote';
import {buildPeriodParams} from './reserveParams';
import {PeriodRefusal} from './PeriodRefusal';
import {useLoanText} from './useLoanText';

interface BorrowNowDialogProps {
  reference: ItemReference;
  item: Pick<ItemSummary, 'name' | 'stock'>;
  proposal: LocalPeriod;
  onClose: () => void;
}

export function BorrowNowDialog({
  reference,
  item,
  proposal,
  onClose,
}: BorrowNowDialogProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const resumeScanning = useResumeScanning();
  const showToast = useToast();
  const {isCardSession, profile} = useSession();
  const isOnline = useIsOnline();
  const {formatEnd} = useLoanText();
  const mutation = useBorrowNow();
  const [terms, setTerms] = useState<LoanTerms>({qty: 1});

  function borrowItem(): void {
    mutation.mutate(
      {...reference, ...buildLoanRequest(proposal, terms)},
      {
        onSuccess(loan) {
          showToast(
            t('loans.results.pickup', {
              itemName: loan.itemName,
              end: formatEnd(loan),
            }),
          );
          onClose();
          resumeScanning?.();
        },
      },
    );
  }

  function openReserve(period: LocalPeriod): void {
    onClose();
    navigation.navigate('Reserve', {
      ...reference,
      ...buildPeriodParams(period),
      qty: terms.qty,
    });
  }

  return (
    <Dialog
      title={t('loans.borrow.title', {itemName: item.name})}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            title={t('common.cancel')}
            onPress={onClose}
          />
          <Button
            title={t('loans.borrow.confirm')}
            disabled={!isOnline}
            loading={mutation.isPending}
            onPress={borrowItem}
          />
        </ButtonRow>
      }>
      {isCardSession && (
        <Callout
          icon="badge"
          message={t('loans.borrow.asCard', {name: profile?.displayName})}
        />
      )}
      <LoanTermsFields
        proposal={proposal}
        stock={item.stock}
        value={terms}
        onChange={setTerms}
      />
      <OfflineNote />
      <PeriodRefusal
        error={mutation.error}
        onRetry={borrowItem}
        onSelectPeriod={openReserve}
      />
    </Dialog>
  );
}
