import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Callout} from '../common/Callout';

/** Explains why the loan actions are disabled. Renders nothing while online. */
export function OfflineNote(): ReactElement | null {
  const {t} = useTranslation();
  return useIsOnline() ? null : (
    <Callout
      tone="warning"
      icon="cloud-off"
      message={t('loans.connectionRequired')}
    />
  );
}
