import type {UsageReport} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../common/Card';
import {Text} from '../common/Text';
import {ShareChart} from './ShareChart';

export function OnTimeCard({
  onTimeCount,
  lateCount,
}: Pick<UsageReport, 'onTimeCount' | 'lateCount'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Card title={t('reports.onTimeRate')}>
      {onTimeCount + lateCount > 0 ? (
        <ShareChart
          main={{
            label: t('reports.onTime'),
            value: onTimeCount,
            color: 'success',
          }}
          rest={{label: t('reports.late'), value: lateCount, color: 'error'}}
        />
      ) : (
        <Text color="secondaryText">{t('reports.noReturns')}</Text>
      )}
    </Card>
  );
}
