import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnLoanSummary} from '../../hooks/useReservations';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {Pill} from '../common/Pill';

export function MyLoansPill(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {dueCount = 0, overdueCount = 0} = useOwnLoanSummary().data ?? {};
  return (
    <Pill
      icon="assignment"
      title={t('loans.titles.MyLoans')}
      label={
        dueCount > 0 ? t('loans.myLoans.pillWithCount', {dueCount}) : undefined
      }
      count={dueCount}
      urgent={overdueCount > 0}
      onPress={() => navigation.navigate('MyLoans')}
    />
  );
}
