import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePayoutAccount} from '../../hooks/usePayoutAccount';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {Callout} from '../common/Callout';
import {Card} from '../common/Card';
import {QueryState} from '../common/QueryState';
import {SettingsRow} from '../common/SettingsRow';
import {StatusBadge} from '../common/StatusBadge';
import {Text} from '../common/Text';
import {PayoutActions} from './PayoutActions';

export function PayoutAccountCard({groupId}: {groupId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = usePayoutAccount(groupId);
  return (
    <Card
      title={t('payments.payout.title')}
      action={
        query.data?.status === 'ready' && (
          <StatusBadge title={t('payments.payout.ready')} tone="success" />
        )
      }>
      <QueryState query={query} compact>
        {account => (
          <>
            <Text color="secondaryText">
              {t(`payments.payout.explanations.${account.status}`, {
                percent: account.settlementFeePercent,
              })}
            </Text>
            {account.isOnboarding && (
              <Callout
                tone="warning"
                message={t('payments.payout.unfinished')}
              />
            )}
            {account.status !== 'notConfigured' &&
              account.status !== 'currencyNotSupported' && (
                <PayoutActions groupId={groupId} account={account} />
              )}
          </>
        )}
      </QueryState>
      <SettingsRow
        icon="receipt-long"
        title={t('payments.titles.Payments')}
        onPress={() => navigation.navigate('Payments', {groupId})}
      />
    </Card>
  );
}
