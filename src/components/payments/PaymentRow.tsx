import type {Payment} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {spacing} from '../../theme';
import {BorderedRow} from '../common/BorderedRow';
import {Callout} from '../common/Callout';
import {Text} from '../common/Text';
import {PaymentBadge} from './PaymentBadge';
import {RefundButton} from './RefundButton';

export function PaymentRow({payment}: {payment: Payment}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatMoney, formatInstant} = useFormatters();
  const {amount, settlementFee, currency, reservationId, refundStatus} =
    payment;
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
      {refundStatus === null && (
        <Text variant="caption">
          {t('payments.settlement', {
            fee: formatMoney(settlementFee, currency),
            net: formatMoney(amount - settlementFee, currency),
          })}
        </Text>
      )}
      {refundStatus !== null && (
        <Text variant="caption">
          {refundStatus === 'succeeded'
            ? t('payments.noSettlement')
            : t(`payments.refundNotes.${refundStatus}`)}
        </Text>
      )}
      {payment.canRefund && refundStatus === null && (
        <Callout tone="warning" message={t('payments.refund.decision')} />
      )}
      {payment.canRefund && <RefundButton payment={payment} />}
    </BorderedRow>
  );
}

const styles = StyleSheet.create({
  figure: {alignItems: 'flex-end', gap: spacing.xs, padding: spacing.xs},
});
