import type {Item} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../../hooks/useFormatters';
import {spacing} from '../../../theme';
import {Card} from '../../common/Card';
import {Text} from '../../common/Text';
import {ItemTags} from './ItemTags';

export function ItemAboutCard({
  item,
  groupId,
}: {
  item: Item;
  groupId?: string;
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatPeriod} = useFormatters();
  const formatDays = (count: number): string | null =>
    count > 0 ? t('common.calendar.dayCount', {count}) : null;
  const properties: [label: string, value: string | null][] = [
    [t('items.fields.stock'), formatNumber(item.stock)],
    [t('items.detail.maxDays'), formatDays(item.maxDays)],
    [
      t('items.detail.lendingUnit'),
      t(item.hourly ? 'items.detail.byDayOrHour' : 'items.detail.byDay'),
    ],
    [t('items.detail.graceBefore'), formatDays(item.graceBefore)],
    [t('items.detail.graceAfter'), formatDays(item.graceAfter)],
    [
      t('items.fields.userReturn'),
      t(
        item.effectiveUserReturn
          ? 'items.userReturn.borrower'
          : 'items.userReturn.admin',
      ),
    ],
    [
      t('items.fields.blockedRanges'),
      item.blockedRanges
        .map(({startDate, endDate}) => formatPeriod({startDate, endDate}))
        .join('\n'),
    ],
    [t('items.fields.isbn'), item.isbn],
  ];

  return (
    <Card title={t('items.detail.about')}>
      {item.description ? <Text selectable>{item.description}</Text> : null}
      <ItemTags item={item} groupId={groupId} />
      <View style={styles.properties}>
        {properties
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <View key={label} style={styles.property}>
              <Text color="secondaryText" style={styles.label}>
                {label}
              </Text>
              <Text selectable style={styles.value}>
                {value}
              </Text>
            </View>
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  properties: {gap: spacing.sm},
  property: {flexDirection: 'row', gap: spacing.md},
  label: {maxWidth: '55%'},
  value: {flex: 1, textAlign: 'right'},
});
