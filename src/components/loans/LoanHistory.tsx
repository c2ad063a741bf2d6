import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnReservations} from '../../hooks/useReservations';
import {EmptyState} from '../common/EmptyState';
import {PagedList} from '../common/PagedList';
import {LoanRow} from './LoanRow';

export function LoanHistory(): ReactElement {
  const {t} = useTranslation();
  return (
    <PagedList
      query={useOwnReservations('history')}
      renderRow={reservation => <LoanRow reservation={reservation} />}
      empty={
        <EmptyState
          icon="history"
          title={t('loans.myLoans.emptyHistoryTitle')}
          message={t('loans.myLoans.emptyHistoryMessage')}
        />
      }
    />
  );
}
