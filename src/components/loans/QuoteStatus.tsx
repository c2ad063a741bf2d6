import {
  convertToLocalPeriod,
  PAYMENT_TIMEOUT_MINUTES,
  type Quote,
} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Callout} from '../common/Callout';
import {Text} from '../common/Text';
import {OfflineNote} from './OfflineNote';
import {getDraftPeriod, type PeriodDraft} from './periodDraft';
import {PeriodRefusal, type PeriodRefusalProps} from './PeriodRefusal';

interface QuoteStatusProps extends PeriodRefusalProps {
  draft: PeriodDraft;
  isChecking: boolean;
  quote?: Quote;
}

/** The server's verdict on draft. children are shown inside a refusal. */
export function QuoteStatus({
  draft,
  isChecking,
  quote,
  ...refusalProps
}: QuoteStatusProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatPeriod} = useFormatters();
  const isOnline = useIsOnline();
  const period = getDraftPeriod(draft);

  if (!isOnline) {
    return <OfflineNote />;
  }
  if (!period) {
    return (
      <Callout
        tone="neutral"
        icon="event"
        message={
          draft.isHourly
            ? t('loans.reserve.chooseTimes')
            : t('loans.reserve.chooseDates')
        }
      />
    );
  }
  if (refusalProps.error) {
    return <PeriodRefusal {...refusalProps} />;
  }
  if (isChecking) {
    return (
      <Callout
        tone="neutral"
        icon="hourglass-empty"
        message={t('loans.reserve.checking')}
      />
    );
  }
  return (
    <Callout
      tone="success"
      message={t('loans.reserve.available', {
        period: formatPeriod(convertToLocalPeriod(period)),
      })}>
      {quote && quote.fee > 0 && (
        <View>
          <Text variant="label">
            {t('loans.reserve.feeArithmetic', {
              price: formatMoney(quote.price, quote.currency),
              qty: quote.qty,
              days: t('common.calendar.dayCount', {count: quote.dayCount}),
              fee: formatMoney(quote.fee, quote.currency),
            })}
          </Text>
          {draft.isHourly && (
            <Text variant="caption">{t('loans.reserve.hourlyFeeHint')}</Text>
          )}
          <Text variant="caption">
            {t('loans.reserve.paymentDeadline', {
              minuteCount: PAYMENT_TIMEOUT_MINUTES,
            })}
          </Text>
        </View>
      )}
    </Callout>
  );
}
