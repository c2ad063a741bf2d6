import type {AuditAction, GroupUpdate} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import type {EventHandlers} from '../../core/events';
import type {ItemChange} from '../items/events';
import type {ReservationEvents} from '../reservations/events';
import {getLocalPeriod} from '../reservations/service';
import type {NewAuditEntry} from './queries';
import {recordAuditEntries} from './service';

function copyToGroups(
  groupIds: string[],
  entry: Omit<NewAuditEntry, 'groupId'>,
): NewAuditEntry[] {
  return Array.from(new Set(groupIds), groupId => ({...entry, groupId}));
}

function recordLoanChange(
  context: ServiceContext,
  action: AuditAction,
  {
    reservation,
    item,
  }: Pick<ReservationEvents['reservationChanged'], 'reservation' | 'item'>,
): Promise<void> {
  return recordAuditEntries(
    context,
    copyToGroups([reservation.groupId, reservation.ownerGroupId], {
      action,
      subjectId: reservation.borrowerId,
      details: {
        itemName: item.name,
        reservationId: reservation.id,
        period: getLocalPeriod(reservation),
      },
    }),
  );
}

function convertItemChange(
  ownerGroupId: string,
  {action, item, changedFields, targetGroupId, dateRange}: ItemChange,
): NewAuditEntry[] {
  return copyToGroups([ownerGroupId, targetGroupId ?? ownerGroupId], {
    action: `item.${action}`,
    details: {
      itemId: item.id,
      itemName: item.name,
      currency: item.currency ?? undefined,
      changedFields,
      period: dateRange && {
        startDate: dateRange.startDate,
        endDate: dateRange.endDate,
        startTime: null,
        endTime: null,
      },
    },
  });
}

export const auditEventHandlers: EventHandlers = {
  reservationChanged(context, event) {
    const isImmediateLoan =
      event.action === 'created' && event.reservation.status === 'on_loan';
    return recordLoanChange(
      context,
      isImmediateLoan ? 'loan.started' : `loan.${event.action}`,
      event,
    );
  },
  conditionReported: (context, event) =>
    recordLoanChange(context, 'loan.conditionReported', event),
  refundRequested: (context, event) =>
    recordLoanChange(context, 'loan.refundRequested', event),

  itemsChanged(context, {ownerGroupId, changes}) {
    // The items that an import creates are one entry, so that they do not bury the rest of the log.
    const otherChanges = changes.filter(change => change.action !== 'created');
    const itemCount = changes.length - otherChanges.length;
    const entries = (itemCount > 1 ? otherChanges : changes).flatMap(change =>
      convertItemChange(ownerGroupId, change),
    );
    if (itemCount > 1) {
      entries.push({
        groupId: ownerGroupId,
        action: 'item.imported',
        details: {itemCount},
      });
    }
    return recordAuditEntries(context, entries);
  },

  membershipChanged(
    context,
    {action, membership: {id, userId, groupId, role}},
  ) {
    const roleAction = role === 'admin' ? 'promoted' : 'demoted';
    return recordAuditEntries(context, [
      {
        groupId,
        action: `membership.${action === 'role_changed' ? roleAction : action}`,
        subjectId: userId ?? id,
      },
    ]);
  },

  groupUpdating(context, {group, changes}) {
    const changedFields = Object.fromEntries(
      Object.entries(changes).map(([field, to]) => [
        field,
        {from: group[field as keyof GroupUpdate], to},
      ]),
    );
    return recordAuditEntries(context, [
      {groupId: group.id, action: 'group.updated', details: {changedFields}},
    ]);
  },
  payoutAccountReplaced: (context, {groupId}) =>
    recordAuditEntries(context, [
      {groupId, action: 'group.payoutAccountReplaced'},
    ]),
};
