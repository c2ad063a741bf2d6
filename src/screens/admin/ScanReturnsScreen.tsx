import {parseScannedCode, type Reservation} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BorderedRow} from '../../components/common/BorderedRow';
import {Callout} from '../../components/common/Callout';
import {Card} from '../../components/common/Card';
import {PageContainer} from '../../components/common/PageContainer';
import {OfflineNote} from '../../components/loans/OfflineNote';
import {ReturnCandidatesDialog} from '../../components/loans/ReturnCandidatesDialog';
import {useLoanText} from '../../components/loans/useLoanText';
import {ScannerPanel} from '../../components/scan/ScannerPanel';
import {useScannedReturn} from '../../hooks/useGroupLoans';
import {useLoanErrorText} from '../../hooks/useLoanErrorText';
import type {ScreenProps} from '../../navigation/types';
import type {Tone} from '../../theme';
import {hasErrorCode} from '../../utils/ApiError';

export default function ScanReturnsScreen({
  route,
  navigation,
}: ScreenProps<'ScanReturns'>): ReactElement {
  const {t} = useTranslation();
  const getErrorText = useLoanErrorText();
  const {formatBorrowerName, formatNameWithQty} = useLoanText();
  const mutation = useScannedReturn(route.params.groupId);
  const [returnedLoans, setReturnedLoans] = useState<Reservation[]>([]);
  const [candidates, setCandidates] = useState<Reservation[]>([]);
  const [status, setStatus] = useState<{message: string; tone: Tone} | null>(
    null,
  );

  function recordReturn(loan: Reservation): void {
    setReturnedLoans(loans => [
      loan,
      ...loans.filter(({id}) => id !== loan.id),
    ]);
    setStatus({
      tone: 'success',
      message: t('loans.results.return', {itemName: loan.itemName}),
    });
  }

  async function handleCode(text: string): Promise<void> {
    // The camera keeps running behind the candidates dialog.
    if (candidates.length > 0) {
      return;
    }
    const scanned = parseScannedCode(text);
    if (scanned.kind !== 'item' && scanned.kind !== 'isbn') {
      setStatus({tone: 'error', message: t('loans.chooser.notAnItem')});
      return;
    }
    setStatus({tone: 'neutral', message: t('loans.scanReturns.pending')});
    try {
      const result = await mutation.mutateAsync(
        scanned.kind === 'isbn' ? scanned.isbn : scanned.code,
      );
      if (result.returned) {
        recordReturn(result.returned);
      } else {
        setStatus(null);
        setCandidates(result.candidates);
      }
    } catch (error) {
      setStatus({
        tone: 'error',
        message: hasErrorCode(error, 'not_found')
          ? t('loans.chooser.notInGroup')
          : getErrorText(error),
      });
    }
  }

  return (
    <PageContainer>
      <OfflineNote />
      <ScannerPanel kind="all" onCode={handleCode}>
        <Callout message={t('loans.scanReturns.intro')} {...status} />
      </ScannerPanel>
      {returnedLoans.length > 0 && (
        <Card
          title={t('loans.scanReturns.returnedCount', {
            returnedCount: returnedLoans.length,
          })}>
          {returnedLoans.map(({id, itemName, qty, borrowerName}) => (
            <BorderedRow
              key={id}
              icon="check-circle"
              title={formatNameWithQty(itemName, qty)}
              subtitle={formatBorrowerName(borrowerName)}
              onPress={() =>
                navigation.navigate('Reservation', {reservationId: id})
              }
            />
          ))}
        </Card>
      )}
      {candidates.length > 0 && (
        <ReturnCandidatesDialog
          candidates={candidates}
          onReturned={loan => {
            setCandidates([]);
            recordReturn(loan);
          }}
          onClose={() => setCandidates([])}
        />
      )}
    </PageContainer>
  );
}
