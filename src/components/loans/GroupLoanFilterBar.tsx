import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GroupLoanFilters} from '../../hooks/useGroupLoans';
import {useItem} from '../../hooks/useItems';
import {useMembers} from '../../hooks/useMembers';
import {Chip} from '../common/Chip';
import {ChipStrip} from '../common/ChipStrip';
import {SelectChip} from '../common/SelectChip';

interface GroupLoanFilterBarProps {
  groupId: string;
  filters: GroupLoanFilters;
  onChange: (changes: GroupLoanFilters) => void;
}

export function GroupLoanFilterBar({
  groupId,
  filters,
  onChange,
}: GroupLoanFilterBarProps): ReactElement {
  const {t} = useTranslation();
  const {data: members = []} = useMembers(groupId);
  const itemName =
    useItem(filters.itemId).data?.name ?? t('items.titles.ItemDetail');
  return (
    <ChipStrip>
      <SelectChip
        label={t('loans.detail.borrower')}
        icon="person-search"
        options={[
          {value: null, label: t('loans.group.allBorrowers')},
          ...members.map(({id, userId, displayName}) => ({
            value: userId ?? id,
            label: displayName,
          })),
        ]}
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
