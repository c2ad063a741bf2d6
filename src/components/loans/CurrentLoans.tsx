import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useActiveGroup} from '../../context/ActiveGroupContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOwnReservations} from '../../hooks/useReservations';
import {openHome} from '../../navigation/navigationRef';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {layoutStyles, spacing} from '../../theme';
import {EmptyState} from '../common/EmptyState';
import {PagedList} from '../common/PagedList';
import {Pill} from '../common/Pill';
import {Text} from '../common/Text';
import {BatchActions} from './BatchActions';
import {LoanRow} from './LoanRow';
import {groupLoansIntoSections, type SectionedLoan} from './loanSections';
import {OfflineNote} from './OfflineNote';

export function CurrentLoans(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {activeGroup} = useActiveGroup();
  const query = useOwnReservations('open');
  const rows = useMemo(() => groupLoansIntoSections(query.rows), [query.rows]);

  function renderRow(loan: SectionedLoan): ReactElement {
    const {sectionName, batchId, batchReservations} = loan;
    return (
      <View style={styles.row}>
        {sectionName && (
          <Text
            variant="label"
            role="heading"
            aria-level={2}
            style={styles.sectionTitle}>
            {t(`loans.myLoans.sections.${sectionName}`)}
          </Text>
        )}
        {batchId && batchReservations ? (
          <BatchActions batchId={batchId} reservations={batchReservations} />
        ) : null}
        <LoanRow reservation={loan} />
      </View>
    );
  }

  return (
    <PagedList
      query={{...query, rows}}
      renderRow={renderRow}
      header={
        <>
          {activeGroup && (
            <View style={layoutStyles.row}>
              <Pill
                icon="playlist-add"
                title={t('loans.titles.ReserveMany')}
                disabled={!isOnline}
                onPress={() =>
                  navigation.navigate('ReserveMany', {groupId: activeGroup.id})
                }
              />
            </View>
          )}
          <OfflineNote />
        </>
      }
      empty={
        <EmptyState
          icon="assignment"
          title={t('loans.myLoans.emptyTitle')}
          message={t('loans.myLoans.emptyMessage')}
          action={
            activeGroup
              ? {title: t('loans.myLoans.browse'), onPress: () => openHome()}
              : undefined
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm},
  sectionTitle: {marginTop: spacing.sm, marginHorizontal: spacing.xs},
});
