import type {Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {layoutStyles, spacing} from '../../theme';
import {Text} from '../common/Text';
import {Thumbnail} from '../common/Thumbnail';
import {LoanStatus} from './LoanStatus';
import {useLoanText} from './useLoanText';

interface LoanOverviewProps {
  reservation: Reservation;
  showsBorrower?: boolean;
  /** The maximum line count of the item name; unlimited by default. */
  nameLineCount?: number;
}

export function LoanOverview({
  reservation,
  showsBorrower = false,
  nameLineCount,
}: LoanOverviewProps): ReactElement {
  const {formatPeriod, formatMoney} = useFormatters();
  const {formatNameWithQty, formatBorrowerName} = useLoanText();
  const {itemName, qty, fee, currency} = reservation;
  return (
    <View style={styles.row}>
      <Thumbnail url={reservation.itemPhotoUrl} />
      <View style={[layoutStyles.fill, layoutStyles.compactColumn]}>
        <Text variant="label" numberOfLines={nameLineCount}>
          {formatNameWithQty(itemName, qty)}
        </Text>
        {showsBorrower && (
          <Text>{formatBorrowerName(reservation.borrowerName)}</Text>
        )}
        <Text color="secondaryText">{formatPeriod(reservation)}</Text>
        <LoanStatus reservation={reservation}>
          {fee > 0 && (
            <Text variant="label" color="primary">
              {formatMoney(fee, currency)}
            </Text>
          )}
        </LoanStatus>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
});
