import type {LocalPeriod} from '@lendcrate/domain';
import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useItem} from '../../hooks/useItems';
import {useItemLending} from '../../hooks/useLending';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useResumeScanning} from '../../navigation/useResumeScanning';
import type {ItemReference} from '../../services/lendingApi';
import {createThemedStyles, layoutStyles, spacing} from '../../theme';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {QueryFallback} from '../common/QueryFallback';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {PayoutRequiredNote} from '../payments/PayoutRequiredNote';
import {BorrowNowDialog} from './BorrowNowDialog';
import {LoanActionButtons} from './LoanActionButtons';
import {LoanStatus} from './LoanStatus';
import {OfflineNote} from './OfflineNote';

export function ItemLoanActions(reference: ItemReference): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const resumeScanning = useResumeScanning();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const {formatDate, formatPeriod} = useFormatters();
  const item = useItem(reference.itemId, reference.qrCode).data;
  const query = useItemLending(reference);
  // A copy, so that the dialog can still show a refusal after a refetch has cleared borrowNow.
  const [openProposal, setOpenProposal] = useState<LocalPeriod | null>(null);
  const {
    reservations = [],
    borrowNow,
    nextAvailableDate,
    isPayoutMissing,
    today,
  } = query.data ?? {};
  const hasReservations = reservations.length > 0;

  // A scanned code or a link can open another screen under the dialog.
  if (openProposal && !isFocused) {
    setOpenProposal(null);
  }

  return (
    <Card>
      {!query.data && isOnline && <QueryFallback query={query} compact />}
      {reservations.map(reservation => (
        <View key={reservation.id} style={styles.reservation}>
          <Touchable
            onPress={() =>
              navigation.navigate('Reservation', {
                reservationId: reservation.id,
              })
            }
            style={layoutStyles.row}>
            <View style={[layoutStyles.fill, layoutStyles.compactColumn]}>
              <Text variant="label">{formatPeriod(reservation)}</Text>
              <LoanStatus reservation={reservation} />
            </View>
            <Icon name="chevron-right" color="secondaryText" />
          </Touchable>
          <LoanActionButtons reservation={reservation} />
        </View>
      ))}
      <ButtonRow>
        <Button
          variant={borrowNow || hasReservations ? 'outlined' : 'filled'}
          icon="event"
          title={t('loans.actions.reserve')}
          disabled={!isOnline || isPayoutMissing}
          onPress={() => navigation.navigate('Reserve', reference)}
        />
        {borrowNow && (
          <Button
            variant={hasReservations ? 'outlined' : 'filled'}
            icon="outbox"
            title={t('loans.actions.borrowNow')}
            disabled={!isOnline}
            onPress={() => setOpenProposal(borrowNow)}
          />
        )}
      </ButtonRow>
      {isPayoutMissing && item && <PayoutRequiredNote item={item} />}
      {nextAvailableDate && nextAvailableDate !== today && !borrowNow ? (
        <Text color="secondaryText" centered>
          {t('loans.borrow.nextAvailable', {
            date: formatDate(nextAvailableDate),
          })}
        </Text>
      ) : null}
      {resumeScanning && (
        <Button
          variant="text"
          icon="qr-code-scanner"
          title={t('scan.scanAnotherCode')}
          onPress={resumeScanning}
        />
      )}
      <OfflineNote />
      {openProposal && item && (
        <BorrowNowDialog
          reference={reference}
          item={item}
          proposal={borrowNow ?? openProposal}
          onClose={() => setOpenProposal(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  reservation: {
    gap: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
