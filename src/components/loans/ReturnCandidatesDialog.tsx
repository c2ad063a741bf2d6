import type {Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useReceiveReturn} from '../../hooks/useGroupLoans';
import {BorderedRow} from '../common/BorderedRow';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {LoanError} from './LoanError';
import {useLoanText} from './useLoanText';

interface ReturnCandidatesDialogProps {
  /** The loans that match a scanned code. */
  candidates: Reservation[];
  onReturned: (reservation: Reservation) => void;
  onClose: () => void;
}

export function ReturnCandidatesDialog({
  candidates,
  onReturned,
  onClose,
}: ReturnCandidatesDialogProps): ReactElement {
  const {t} = useTranslation();
  const {formatPeriod} = useFormatters();
  const {formatBorrowerName, formatNameWithQty} = useLoanText();
  const mutation = useReceiveReturn();

  return (
    <Dialog
      title={t('loans.scanReturns.chooseBorrower', {
        itemName: candidates[0]?.itemName,
      })}
      onClose={onClose}>
      <LoanError error={mutation.error} />
      {candidates.map(loan => (
        <BorderedRow
          key={loan.id}
          title={formatNameWithQty(
            formatBorrowerName(loan.borrowerName),
            loan.qty,
          )}
          subtitle={formatPeriod(loan)}
          trailing={
            <Button
              compact
              title={t('loans.actions.return')}
              disabled={mutation.isPending}
              loading={mutation.isPending && mutation.variables.id === loan.id}
              onPress={() => mutation.mutate(loan, {onSuccess: onReturned})}
            />
          }
        />
      ))}
    </Dialog>
  );
}
