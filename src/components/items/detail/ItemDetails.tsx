import {hasPermission, type Item} from '@lendcrate/domain';
import {useDeferredValue, type ReactElement} from 'react';
import {useActiveGroup} from '../../../context/ActiveGroupContext';
import {useGroup} from '../../../hooks/useGroups';
import {useIsWideLayout} from '../../../theme';
import {Columns} from '../../common/Columns';
import {ItemFeedback} from '../../community/ItemFeedback';
import {ItemCalendar} from '../../loans/ItemCalendar';
import {ItemLoanActions} from '../../loans/ItemLoanActions';
import {ItemAboutCard} from './ItemAboutCard';
import {ItemAdminActions} from './ItemAdminActions';
import {ItemSummaryCard} from './ItemSummaryCard';
import {SharedItemCard} from './SharedItemCard';

interface ItemDetailsProps {
  item: Item;
  /** Ignored unless that group lists the item. */
  preferredGroupId?: string;
}

export function ItemDetails({
  item,
  preferredGroupId,
}: ItemDetailsProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  // The calendar and the feedback cost more than the rest, so the first paint omits them.
  const hasMounted = useDeferredValue(true, false);
  const {activeGroup} = useActiveGroup();
  const groupId =
    [preferredGroupId, activeGroup?.id].find(
      id => id && item.groupIds.includes(id),
    ) ?? item.groupIds[0];
  const group = useGroup(groupId);
  const isListed = item.archivedAt === null;
  const access = groupId
    ? {itemId: item.id, groupId}
    : {itemId: item.id, qrCode: item.qrCode};

  const summary = <ItemSummaryCard item={item} group={group} />;
  const about = <ItemAboutCard item={item} groupId={groupId} />;
  const loanActions = isListed && <ItemLoanActions {...access} />;
  const adminActions = <ItemAdminActions item={item} group={group} />;
  const calendar = hasMounted && isListed && <ItemCalendar {...access} />;
  const groupSections = hasMounted && group && (
    <>
      {group.id !== item.ownerGroupId &&
        hasPermission(group.role, 'manageItems') && (
          <SharedItemCard item={item} group={group} />
        )}
      {isListed && <ItemFeedback itemId={item.id} groupId={group.id} />}
    </>
  );

  return isWideLayout && isListed ? (
    <Columns
      left={
        <>
          {summary}
          {about}
          {groupSections}
        </>
      }
      right={
        <>
          {loanActions}
          {adminActions}
          {calendar}
        </>
      }
    />
  ) : (
    <>
      {summary}
      {loanActions}
      {adminActions}
      {about}
      {calendar}
      {groupSections}
    </>
  );
}
