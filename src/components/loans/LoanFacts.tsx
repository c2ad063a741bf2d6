import type {Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {spacing} from '../../theme';
import {Card} from '../common/Card';
import {SettingsRow} from '../common/SettingsRow';
import {Text} from '../common/Text';
import {getItemReference} from './itemReferences';
import {useLoanText} from './useLoanText';

export function LoanFacts({
  reservation,
}: {
  reservation: Reservation;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatInstant} = useFormatters();
  const {formatBorrowerName} = useLoanText();
  const {borrowerName, groupName, pickedUpAt, returnedAt, actions} =
    reservation;
  const params = {reservationId: reservation.id};
  return (
    <>
      <Card>
        <SettingsRow
          icon="chat"
          title={t('loans.actions.messages')}
          onPress={() => navigation.navigate('Messages', params)}
        />
        <SettingsRow
          icon="inventory-2"
          title={t('loans.detail.viewItem')}
          onPress={() =>
            navigation.navigate('ItemDetail', getItemReference(reservation))
          }
        />
        {actions.includes('return') && (
          <SettingsRow
            icon="build"
            title={t('loans.detail.returnWithReport')}
            onPress={() => navigation.navigate('ReturnCondition', params)}
          />
        )}
      </Card>
      <Card>
        {[
          [t('loans.detail.borrower'), formatBorrowerName(borrowerName)],
          [t('loans.detail.group'), groupName],
          [t('loans.detail.createdAt'), formatInstant(reservation.createdAt)],
          [
            t('loans.detail.pickedUpAt'),
            pickedUpAt && formatInstant(pickedUpAt),
          ],
          [
            t('loans.detail.returnedAt'),
            returnedAt && formatInstant(returnedAt),
          ],
        ]
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <View key={label} style={styles.fact}>
              <Text color="secondaryText">{label}</Text>
              <Text style={styles.value}>{value}</Text>
            </View>
          ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', gap: spacing.lg},
  value: {flex: 1, textAlign: 'right'},
});
