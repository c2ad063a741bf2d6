import {GestureHandlerRootView} from 'react-native-gesture-handler';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipStrip} from '../../components/common/ChipStrip';
import {EmptyState} from '../../components/common/EmptyState';
import {PagedList} from '../../components/common/PagedList';
import {Pill} from '../../components/common/Pill';
import {Tabs} from '../../components/common/Tabs';
import {GroupLoanFilterBar} from '../../components/loans/GroupLoanFilterBar';
import {LoanRow} from '../../components/loans/LoanRow';
import {OfflineNote} from '../../components/loans/OfflineNote';
import {
  hasLoanFilters,
  useGroupLoanCounts,
  useGroupLoans,
} from '../../hooks/useGroupLoans';
import type {ScreenProps} from '../../navigation/types';

const VIEWS = [
  'active',
  'overdue',
  'toConfirm',
  'upcoming',
  'history',
] as const;

export default function GroupLoansScreen({
  route,
  navigation,
}: ScreenProps<'GroupLoans'>): ReactElement {
  const {t} = useTranslation();
  const {groupId, borrowerId, itemId} = route.params;
  const filters = {borrowerId, itemId};
  const isFiltered = hasLoanFilters(filters);
  const {countsByView, refetch: refetchCounts} = useGroupLoanCounts(
    groupId,
    filters,
  );
  const defaultView = countsByView.active === 0 ? 'history' : 'active';
  const view = VIEWS.find(name => name === route.params.tab) ?? defaultView;
  const query = useGroupLoans(groupId, view, filters);

  function changeFilters(changes: Partial<typeof filters>): void {
    navigation.setParams({...changes, tab: view});
  }

  return (
    <GestureHandlerRootView>
      <Tabs
        label={t('loans.titles.GroupLoans')}
        options={VIEWS.map(name => ({
          value: name,
          label: t(`loans.group.tabs.${name}`),
          count: countsByView[name],
          urgent: name === 'overdue',
        }))}
        value={view}
        onChange={tab => navigation.setParams({tab})}
      />
      <PagedList
        key={view}
        query={query}
        onRefresh={refetchCounts}
        header={
          <>
            <ChipStrip>
              <Pill
                icon="outbox"
                title={t('loans.titles.LendToMember')}
                onPress={() => navigation.navigate('LendToMember', {groupId})}
              />
              <Pill
                icon="qr-code-scanner"
                title={t('loans.titles.ScanReturns')}
                onPress={() => navigation.navigate('ScanReturns', {groupId})}
              />
            </ChipStrip>
            {(isFiltered || query.data?.length !== 0) && (
              <GroupLoanFilterBar
                groupId={groupId}
                loans={query.rows}
                filters={filters}
                onChange={changeFilters}
              />
            )}
            <OfflineNote />
          </>
        }
        renderRow={reservation => (
          <LoanRow reservation={reservation} showsBorrower />
        )}
        empty={
          isFiltered ? (
            <EmptyState
              icon="search-off"
              title={t('loans.group.noMatchesTitle')}
              message={t('loans.group.noMatchesMessage')}
              action={{
                title: t('items.list.clearFilters'),
                variant: 'outlined',
                onPress: () =>
                  changeFilters({
                    borrowerId: undefined,
                    itemId: undefined,
                  }),
              }}
            />
          ) : (
            <EmptyState
              icon="assignment-turned-in"
              title={t(`loans.group.emptyTitles.${view}`)}
              message={t(`loans.group.emptyMessages.${view}`)}
            />
          )
        }
      />
    </GestureHandlerRootView>
  );
}
