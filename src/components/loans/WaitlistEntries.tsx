import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWaitlistEntries} from '../../hooks/useWaitlist';
import {EmptyState} from '../common/EmptyState';
import {PagedList} from '../common/PagedList';
import {WaitlistRow} from './WaitlistRow';

export function WaitlistEntries(): ReactElement {
  const {t} = useTranslation();
  return (
    <PagedList
      query={useWaitlistEntries()}
      renderRow={entry => <WaitlistRow entry={entry} />}
      empty={
        <EmptyState
          icon="notifications-active"
          title={t('loans.waitlist.emptyTitle')}
          message={t('loans.waitlist.emptyMessage')}
        />
      }
    />
  );
}
