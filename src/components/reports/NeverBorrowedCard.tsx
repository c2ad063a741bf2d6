import type {UsageReport} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {layoutStyles} from '../../theme';
import {Card} from '../common/Card';
import {Pill} from '../common/Pill';
import {Text} from '../common/Text';
import {ShareChart} from './ShareChart';

interface NeverBorrowedCardProps extends Pick<
  UsageReport,
  'itemCount' | 'neverBorrowed' | 'neverBorrowedCount'
> {
  onOpenItem: (itemId: string) => void;
}

export function NeverBorrowedCard({
  itemCount,
  neverBorrowed,
  neverBorrowedCount,
  onOpenItem,
}: NeverBorrowedCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const unlistedCount = neverBorrowedCount - neverBorrowed.length;
  return (
    <Card title={t('reports.neverBorrowed')}>
      {itemCount > 0 ? (
        <ShareChart
          main={{
            label: t('reports.neverBorrowed'),
            value: neverBorrowedCount,
            color: 'primary',
          }}
          rest={{
            label: t('reports.borrowed'),
            value: itemCount - neverBorrowedCount,
            color: 'secondaryText',
          }}
        />
      ) : (
        <Text color="secondaryText">{t('reports.noItems')}</Text>
      )}
      {neverBorrowed.length > 0 && (
        <View style={layoutStyles.wrappingRow}>
          {neverBorrowed.map(({id, name}) => (
            <Pill key={id} title={name} onPress={() => onOpenItem(id)} />
          ))}
        </View>
      )}
      {unlistedCount > 0 && (
        <Text variant="caption">
          {t('reports.andMore', {total: formatNumber(unlistedCount)})}
        </Text>
      )}
    </Card>
  );
}
