import {useActiveGroup} from '../context/ActiveGroupContext';
import {scanItem, type ItemScanResult} from '../services/itemScan';
import {useApiMutation, type ApiMutation} from './useApiMutation';
import {loanQueryKeys} from './useReservations';

/** The variable is the item's qrCode. */
export function useItemScan(): ApiMutation<ItemScanResult, string> {
  const {activeGroup} = useActiveGroup();
  return useApiMutation({
    mutationFn: (qrCode: string) => scanItem(qrCode, activeGroup?.id),
    invalidates: loanQueryKeys,
  });
}
