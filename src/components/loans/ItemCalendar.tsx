import type {ReactElement} from 'react';
import {useItemLending} from '../../hooks/useLending';
import type {ItemReference} from '../../services/lendingApi';
import {ItemCalendarCards} from './ItemCalendarCards';

/** ItemLoanActions shares the query and renders its loading and error states. */
export function ItemCalendar(item: ItemReference): ReactElement | null {
  const lending = useItemLending(item).data;
  return lending ? <ItemCalendarCards item={item} lending={lending} /> : null;
}
