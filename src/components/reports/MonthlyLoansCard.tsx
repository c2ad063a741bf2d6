import type {UsageReport} from '@lendcrate/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useColors} from '../../theme';
import {Card} from '../common/Card';
import {Text} from '../common/Text';

export function MonthlyLoansCard({
  months,
}: Pick<UsageReport, 'months'>): ReactElement {
  const {
    t,
    i18n: {language},
  } = useTranslation();
  const {formatMonth, formatNumber} = useFormatters();
  const {Chart} = usePlatform();
  const colors = useColors();
  const totalCount = months.reduce((sum, {loanCount}) => sum + loanCount, 0);

  const option = useMemo(() => {
    const monthFormat = new Intl.DateTimeFormat(language, {
      month: 'short',
      timeZone: 'UTC',
    });
    return {
      animation: false,
      grid: {left: 4, right: 4, top: 24, bottom: 24},
      xAxis: {
        type: 'category',
        data: months.map(({month}) =>
          monthFormat.format(new Date(`${month}-01`)),
        ),
        axisLabel: {
          color: colors.secondaryText,
          // Every second month, ending with the latest.
          interval: (index: number) => (months.length - index) % 2 === 1,
        },
        axisLine: {lineStyle: {color: colors.divider}},
      },
      yAxis: {type: 'value', show: false},
      series: [
        {
          type: 'bar',
          silent: true,
          data: months.map(({loanCount}) => loanCount),
          itemStyle: {color: colors.primaryFill, borderRadius: [4, 4, 0, 0]},
          label: {show: true, position: 'top', color: colors.text},
          labelLayout: {hideOverlap: true},
        },
      ],
    };
  }, [months, language, colors]);

  return (
    <Card
      title={t('reports.loansPerMonth')}
      action={
        <Text variant="label" color="primary">
          {t('reports.total', {total: formatNumber(totalCount)})}
        </Text>
      }>
      {totalCount === 0 ? (
        <Text color="secondaryText">{t('reports.noLoans')}</Text>
      ) : (
        <Chart
          option={option}
          height={200}
          accessibilityLabel={months
            .map(({month, loanCount}) => `${formatMonth(month)}: ${loanCount}`)
            .join(', ')}
        />
      )}
    </Card>
  );
}
