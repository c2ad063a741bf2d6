import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common/EmptyState';
import {LoadingIndicator} from '../../components/common/LoadingIndicator';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryState} from '../../components/common/QueryState';
import {ItemEditorForm} from '../../components/items/editor/ItemEditorForm';
import {useGroup} from '../../hooks/useGroups';
import {useItem} from '../../hooks/useItems';
import type {ScreenProps} from '../../navigation/types';
import {useScreenTitle} from '../../navigation/useScreenTitle';

export default function ItemEditorScreen({
  route,
}: ScreenProps<'ItemEditor'>): ReactElement {
  const {t} = useTranslation();
  const {groupId, itemId, isbn} = route.params;
  const query = useItem(itemId);
  const item = query.data;
  const ownerGroup = useGroup(item?.ownerGroupId ?? groupId);
  useScreenTitle(
    t(itemId ? 'items.editor.editTitle' : 'items.editor.createTitle'),
  );

  if (ownerGroup && (!itemId || item?.canEdit)) {
    return (
      <ItemEditorForm
        key={itemId}
        ownerGroup={ownerGroup}
        item={item}
        initialIsbn={isbn}
      />
    );
  }
  return (
    <PageContainer>
      <QueryState query={query}>
        {({canEdit}) =>
          canEdit ? (
            <LoadingIndicator />
          ) : (
            <EmptyState
              icon="lock"
              title={t('items.editor.notOwnerTitle')}
              message={t('items.sharing.explanation')}
            />
          )
        }
      </QueryState>
    </PageContainer>
  );
}
