import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common/EmptyState';
import {PageContainer} from '../../components/common/PageContainer';
import {PagedList} from '../../components/common/PagedList';
import {Tabs} from '../../components/common/Tabs';
import {AuditEntryRow} from '../../components/reports/AuditEntryRow';
import {useAuditEntries} from '../../hooks/useReports';
import type {ScreenProps} from '../../navigation/types';

const TABS = ['all', 'item', 'membership', 'loan'] as const;

export default function AuditLogScreen({
  route,
}: ScreenProps<'AuditLog'>): ReactElement {
  const {groupId} = route.params;
  const {t} = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('all');
  const query = useAuditEntries(groupId, tab === 'all' ? undefined : tab);
  return (
    <PageContainer scrollable={false}>
      <Tabs
        label={t('reports.titles.AuditLog')}
        options={TABS.map(value => ({
          value,
          label: t(`reports.audit.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      <PagedList
        query={query}
        renderRow={entry => <AuditEntryRow groupId={groupId} entry={entry} />}
        empty={
          <EmptyState
            icon="history"
            title={t('reports.audit.emptyTitle')}
            message={t('reports.audit.emptyMessage')}
          />
        }
      />
    </PageContainer>
  );
}
