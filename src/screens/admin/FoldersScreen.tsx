import type {Folder} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {EmptyState} from '../../components/common/EmptyState';
import {FloatingButton} from '../../components/common/FloatingButton';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryState} from '../../components/common/QueryState';
import {RowSeparator} from '../../components/common/RowSeparator';
import {useContentStyle} from '../../components/common/useContentStyle';
import {useRefreshControl} from '../../components/common/useRefreshControl';
import {FolderDialog} from '../../components/items/folders/FolderDialog';
import {FolderRow} from '../../components/items/folders/FolderRow';
import {useFolders} from '../../hooks/useFolders';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ScreenProps} from '../../navigation/types';

export default function FoldersScreen({
  route,
}: ScreenProps<'Folders'>): ReactElement {
  const {t} = useTranslation();
  const {groupId} = route.params;
  const isOnline = useIsOnline();
  const query = useFolders(groupId);
  const contentStyle = useContentStyle({hasFloatingButton: true});
  const refreshControl = useRefreshControl(query.refetch);
  const [dialog, setDialog] = useState<{folder?: Folder} | null>(null);

  return (
    <PageContainer scrollable={false}>
      <FlatList
        data={query.data}
        keyExtractor={folder => folder.id}
        renderItem={({item: folder}) => (
          <FolderRow folder={folder} onEdit={() => setDialog({folder})} />
        )}
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon="folder"
                title={t('items.folders.emptyTitle')}
                message={t('items.folders.emptyMessage')}
                action={{
                  title: t('items.folders.createFirst'),
                  disabled: !isOnline,
                  onPress: () => setDialog({}),
                }}
              />
            )}
          </QueryState>
        }
      />
      {query.data && query.data.length > 0 && (
        <FloatingButton
          label={t('items.folders.create')}
          disabled={!isOnline}
          onPress={() => setDialog({})}
        />
      )}
      {dialog && (
        <FolderDialog
          groupId={groupId}
          folder={dialog.folder}
          onClose={() => setDialog(null)}
        />
      )}
    </PageContainer>
  );
}
