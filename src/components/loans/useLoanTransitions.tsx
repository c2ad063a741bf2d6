import type {Reservation} from '@lendcrate/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useReservationTransition} from '../../hooks/useReservations';
import {navigationRef} from '../../navigation/navigationRef';
import {useResumeScanning} from '../../navigation/useResumeScanning';
import type {TransitionRequest} from '../../services/reservationsApi';
import type {ConfirmOptions} from '../common/ConfirmDialog';
import {useConfirm} from '../common/ConfirmProvider';
import {useToast} from '../common/ToastProvider';
import {CancelRefundNote} from '../payments/CancelRefundNote';
import type {LoanErrorProps} from './LoanError';
import {useLoanText} from './useLoanText';

type TransitionName = TransitionRequest['transition'];

interface LoanTransitions {
  /** Asks for confirmation first when the transition is cancel or reject. */
  startTransition: (transition: TransitionName) => void;
  pendingTransition: TransitionName | undefined;
  /** The last failure that no dialog displayed, with a function that repeats the request. */
  failure: Pick<LoanErrorProps, 'error' | 'onRetry'>;
}

export function useLoanTransitions(reservation: Reservation): LoanTransitions {
  const {t} = useTranslation();
  const resumeScanning = useResumeScanning();
  const confirm = useConfirm();
  const showToast = useToast();
  const {formatPeriod} = useFormatters();
  const {formatEnd, formatBorrowerName} = useLoanText();
  const mutation = useReservationTransition();
  const [failure, setFailure] = useState<LoanTransitions['failure']>({
    error: null,
  });
  const {id: reservationId, itemName} = reservation;

  async function sendTransition(transition: TransitionName): Promise<void> {
    const saved = await mutation.mutateAsync({reservationId, transition});
    const resultKey =
      saved.status === 'returned_pending' ? 'returnPending' : transition;
    const reportAction = {
      title: t('loans.actions.reportCondition'),
      onPress: () => navigationRef.navigate('ReturnCondition', {reservationId}),
    };
    showToast(
      t(`loans.results.${resultKey}`, {itemName, end: formatEnd(saved)}),
      'success',
      saved.actions.includes('reportCondition') ? reportAction : undefined,
    );
    if (transition === 'pickup' || transition === 'return') {
      resumeScanning?.();
    }
  }

  const confirmations: Partial<Record<TransitionName, ConfirmOptions>> = {
    cancel: {
      title: t('loans.cancelDialog.title'),
      message: `${itemName}\n${formatPeriod(reservation)}`,
      content: reservation.fee > 0 && (
        <CancelRefundNote reservationId={reservationId} />
      ),
      confirmLabel: t('loans.cancelDialog.confirm'),
      cancelLabel: t('loans.cancelDialog.keep'),
    },
    reject: {
      title: t('loans.rejectDialog.title'),
      message: t('loans.rejectDialog.message', {
        itemName,
        borrowerName: formatBorrowerName(reservation.borrowerName),
      }),
      confirmLabel: t('loans.rejectDialog.confirm'),
    },
  };

  function startTransition(transition: TransitionName): void {
    setFailure({error: null});
    const confirmation = confirmations[transition];
    if (confirmation) {
      void confirm({
        ...confirmation,
        destructive: true,
        onConfirm: () => sendTransition(transition),
      });
    } else {
      sendTransition(transition).catch((error: unknown) =>
        setFailure({error, onRetry: () => startTransition(transition)}),
      );
    }
  }

  return {
    startTransition,
    pendingTransition: mutation.isPending
      ? mutation.variables.transition
      : undefined,
    failure,
  };
}
