import type {ReservationConflict} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useFormatters} from '../../hooks/useFormatters';
import {BorderedRow} from '../common/BorderedRow';
import {useLoanText} from './useLoanText';

export function ConflictList({
  conflicts,
}: {
  conflicts: ReservationConflict[];
}): ReactElement[] {
  const {formatPeriod} = useFormatters();
  const {formatBorrowerName, formatNameWithQty} = useLoanText();
  return conflicts.map(conflict => (
    <BorderedRow
      key={conflict.reservationId}
      title={formatBorrowerName(conflict.borrowerName)}
      subtitle={`${formatNameWithQty(conflict.itemName, conflict.qty)} · ${formatPeriod(conflict)}`}
    />
  ));
}
