import type {ReactElement} from 'react';
import {PageFallback} from '../../components/common/PageFallback';
import {ReserveForm} from '../../components/loans/ReserveForm';
import {useItem} from '../../hooks/useItems';
import {useItemLending} from '../../hooks/useLending';
import type {ScreenProps} from '../../navigation/types';

export default function ReserveScreen({
  route: {params},
}: ScreenProps<'Reserve'>): ReactElement {
  const {itemId, groupId, qrCode} = params;
  const itemQuery = useItem(itemId, qrCode);
  const lendingQuery = useItemLending({itemId, groupId, qrCode});
  if (!itemQuery.data || !lendingQuery.data) {
    return <PageFallback query={itemQuery.data ? lendingQuery : itemQuery} />;
  }
  // A link that arrives while this screen is open replaces params, and with them the form.
  return (
    <ReserveForm
      key={JSON.stringify(params)}
      item={itemQuery.data}
      lending={lendingQuery.data}
      params={params}
    />
  );
}
