import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryState} from '../../components/common/QueryState';
import {ItemDetails} from '../../components/items/detail/ItemDetails';
import {useItem} from '../../hooks/useItems';
import {useRefetchActiveQueries} from '../../hooks/useRefetchActiveQueries';
import type {ScreenProps} from '../../navigation/types';
import {useScreenTitle} from '../../navigation/useScreenTitle';
import {useIsWideLayout} from '../../theme';

export default function ItemDetailScreen({
  route,
}: ScreenProps<'ItemDetail'>): ReactElement {
  const {t} = useTranslation();
  const {itemId, groupId, qrCode} = route.params;
  const query = useItem(itemId, qrCode);
  const isWideLayout = useIsWideLayout();
  const refetchActiveQueries = useRefetchActiveQueries();
  useScreenTitle(query.data?.name ?? t('items.titles.ItemDetail'));
  return (
    <PageContainer
      wide={isWideLayout && !query.data?.archivedAt}
      onRefresh={refetchActiveQueries}>
      <QueryState query={query}>
        {item => <ItemDetails item={item} preferredGroupId={groupId} />}
      </QueryState>
    </PageContainer>
  );
}
