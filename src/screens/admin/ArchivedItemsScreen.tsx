import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BorderedRow} from '../../components/common/BorderedRow';
import {EmptyState} from '../../components/common/EmptyState';
import {PageContainer} from '../../components/common/PageContainer';
import {PagedList} from '../../components/common/PagedList';
import {Thumbnail} from '../../components/common/Thumbnail';
import {RestoreItemButton} from '../../components/items/RestoreItemButton';
import {useArchivedItems} from '../../hooks/useItems';
import type {ScreenProps} from '../../navigation/types';

export default function ArchivedItemsScreen({
  route,
  navigation,
}: ScreenProps<'ArchivedItems'>): ReactElement {
  const {t} = useTranslation();
  const {groupId} = route.params;
  const query = useArchivedItems(groupId);
  return (
    <PageContainer scrollable={false}>
      <PagedList
        query={query}
        renderRow={item => (
          <BorderedRow
            title={item.name}
            subtitle={item.author ?? undefined}
            leading={<Thumbnail url={item.thumbnailUrl} size={44} />}
            trailing={<RestoreItemButton item={item} />}
            onPress={() =>
              navigation.navigate('ItemDetail', {itemId: item.id, groupId})
            }
          />
        )}
        empty={
          <EmptyState
            icon="archive"
            title={t('items.archive.emptyTitle')}
            message={t('items.archive.emptyMessage')}
          />
        }
      />
    </PageContainer>
  );
}
