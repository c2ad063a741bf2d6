import type {Item} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {Button} from '../common/Button';
import {Callout} from '../common/Callout';

/** Explains why a priced item cannot be reserved. */
export function PayoutRequiredNote({item}: {item: Item}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return item.canEdit ? (
    <Callout tone="warning" message={t('payments.payout.required')}>
      <Button
        variant="outlined"
        compact
        title={t('payments.payout.setUp')}
        onPress={() =>
          navigation.navigate('GroupSettings', {groupId: item.ownerGroupId})
        }
      />
    </Callout>
  ) : (
    <Callout
      tone="warning"
      message={t('loans.errors.payout_account_not_ready')}
    />
  );
}
