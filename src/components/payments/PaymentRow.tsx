import type {Payment} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {spacing} from '../../theme';
import {BorderedRow} from '../common/BorderedRow';
import {Text} from '../common/Text';
import {PaymentBadge} from './PaymentBadge';
import {RefundButton} from './RefundButton';

export function PaymentRow({payment}: {payment: Payment}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatMoney, formatInstant} = useFormatters();
  const {amount, settlementFee, currency, reservationId} = payment;
  return (
    <BorderedRow
      title={payment.itemName}
      subtitle={[payment.borrowerName, formatInstant(payment.paidAt)]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('Reservation', {reservationId})}
      trailing={
        <View style={styles.figure}>
          <Text variant="label">{formatMoney(amount, currency)}</Text>
          <PaymentBadge payment={payment} />
        </View>
      }>
      <Text variant="caption">
        {payment.refundStatus === 'succeeded'
          ? t('payments.noSettlement')
          : t('payments.settlement', {
              fee: formatMoney(settlementFee, currency),
              net: formatMoney(amount - settlementFee, currency),
            })}
      </Text>
      {payment.canRefund && <RefundButton payment={payment} />}
    </BorderedRow>
  );
}

const styles = StyleSheet.create({
  figure: {alignItems: 'flex-end', gap: spacing.xs, padding: spacing.xs},
});
