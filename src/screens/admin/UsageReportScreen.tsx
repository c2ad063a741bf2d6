import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/common/Button';
import {Columns} from '../../components/common/Columns';
import {InlineError} from '../../components/common/InlineError';
import {LoadingIndicator} from '../../components/common/LoadingIndicator';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryState} from '../../components/common/QueryState';
import {MonthlyLoansCard} from '../../components/reports/MonthlyLoansCard';
import {MostBorrowedCard} from '../../components/reports/MostBorrowedCard';
import {NeverBorrowedCard} from '../../components/reports/NeverBorrowedCard';
import {OnTimeCard} from '../../components/reports/OnTimeCard';
import {ReportPeriodPill} from '../../components/reports/ReportPeriodPill';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useShareLoanHistory, useUsageReport} from '../../hooks/useReports';
import type {ScreenProps} from '../../navigation/types';
import {layoutStyles, useIsWideLayout} from '../../theme';

export default function UsageReportScreen({
  route,
  navigation,
}: ScreenProps<'UsageReport'>): ReactElement {
  const {groupId} = route.params;
  const {t} = useTranslation();
  const isWideLayout = useIsWideLayout();
  const isOnline = useIsOnline();
  const [month, setMonth] = useState<string>();
  const query = useUsageReport(groupId, month);
  const historyMutation = useShareLoanHistory(groupId);

  return (
    <PageContainer wide={isWideLayout} onRefresh={query.refetch}>
      <QueryState query={query}>
        {report => (
          <>
            <View style={layoutStyles.wrappingRow}>
              <ReportPeriodPill
                currentMonth={report.currentMonth}
                month={month ?? report.currentMonth}
                disabled={!isOnline}
                onChange={setMonth}
              />
            </View>
            {query.isPlaceholderData ? (
              <LoadingIndicator />
            ) : (
              <Columns
                left={
                  <>
                    <MonthlyLoansCard {...report} />
                    <OnTimeCard {...report} />
                  </>
                }
                right={
                  <>
                    <MostBorrowedCard {...report} />
                    <NeverBorrowedCard
                      {...report}
                      onOpenItem={itemId =>
                        navigation.navigate('ItemDetail', {itemId, groupId})
                      }
                    />
                  </>
                }
              />
            )}
            <InlineError error={historyMutation.error} />
            <Button
              title={t('reports.downloadHistory')}
              variant="outlined"
              icon="download"
              loading={historyMutation.isPending}
              disabled={!isOnline}
              onPress={() => historyMutation.mutate()}
            />
          </>
        )}
      </QueryState>
    </PageContainer>
  );
}
