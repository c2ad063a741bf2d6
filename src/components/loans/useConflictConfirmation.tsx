import type {ReservationConflict} from '@lendcrate/domain';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../utils/ApiError';
import {useConfirm} from '../common/ConfirmProvider';
import {ConflictList} from './ConflictList';

type SendWithConfirmation = <Result>(
  sendRequest: (confirmConflicts: boolean) => Promise<Result>,
  confirmLabel: string,
) => Promise<Result | null>;

/**
 * Returns a function that sends a request, and after an unconfirmed_conflicts error
 * lists the conflicts and resends it. It resolves to null when the user declines.
 */
export function useConflictConfirmation(): SendWithConfirmation {
  const {t} = useTranslation();
  const confirm = useConfirm();

  return async (sendRequest, confirmLabel) => {
    try {
      return await sendRequest(false);
    } catch (error) {
      if (!hasErrorCode(error, 'unconfirmed_conflicts')) {
        throw error;
      }
      const isConfirmed = await confirm({
        title: t('loans.conflicts.title'),
        message: t('loans.conflicts.message'),
        content: (
          <ConflictList
            conflicts={error.details?.conflicts as ReservationConflict[]}
          />
        ),
        confirmLabel,
      });
      return isConfirmed ? sendRequest(true) : null;
    }
  };
}
