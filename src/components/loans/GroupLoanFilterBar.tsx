import type {Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GroupLoanFilters} from '../../hooks/useGroupLoans';
import {useItem} from '../../hooks/useItems';
import {useMembers} from '../../hooks/useMembers';
import {Chip} from '../common/Chip';
import {ChipStrip} from '../common/ChipStrip';
import {SelectChip} from '../common/SelectChip';
import {useLoanText} from './useLoanText';

interface GroupLoanFilterBarProps {
  groupId: string;
  /** Their borrowers are offered too, which covers non-members and former members. */
  loans: Reservation[];
  filters: GroupLoanFilters;
  onChange: (changes: GroupLoanFilters) => void;
}

export function GroupLoanFilterBar({
  groupId,
  loans,
  filters,
  onChange,
}: GroupLoanFilterBarProps): ReactElement {
  const {t} = useTranslation();
  const {data: members = []} = useMembers(groupId);
  const itemName =
    useItem(filters.itemId).data?.name ?? t('items.titles.ItemDetail');
  const {formatBorrowerName} = useLoanText();
  const namesByBorrowerId = new Map<string | null, string>([
    [null, t('loans.group.allBorrowers')],
    ...members.map(
      ({id, userId, displayName}) => [userId ?? id, displayName] as const,
    ),
    ...loans.map(
      loan =>
        [
          loan.borrowerUserId ?? loan.borrowerMembershipId,
          formatBorrowerName(loan.borrowerName),
        ] as const,
    ),
  ]);
  return (
    <ChipStrip>
      <SelectChip
        label={t('loans.detail.borrower')}
        icon="person-search"
        options={Array.from(namesByBorrowerId, ([value, label]) => ({
          value,
          label,
        }))}
        value={filters.borrowerId ?? null}
        onChange={borrowerId => onChange({borrowerId: borrowerId ?? undefined})}
      />
      {filters.itemId ? (
        <Chip
          icon="inventory-2"
          trailingIcon="close"
          title={itemName}
          label={t('loans.group.clearItem', {itemName})}
          onPress={() => onChange({itemId: undefined})}
        />
      ) : null}
    </ChipStrip>
  );
}
