import {isReminderApplicable} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {runTransaction} from '../../database/transaction';
import {
  buildBorrowerRequest,
  buildManagerRequest,
} from '../notifications/requests';
import {
  sendNotifications,
  type NotificationRequest,
} from '../notifications/service';
import {claimDueReminders, type DueReminder} from './queries';

// The rest of a larger backlog is sent by the next run.
const MAX_REMINDERS_PER_RUN = 20_000;

function listRequests(reminder: DueReminder): NotificationRequest[] {
  const borrowerRequest = buildBorrowerRequest(reminder.kind, reminder);
  // A card has no email address, so its admins hear of the overdue loan.
  return reminder.kind === 'overdue' && !reminder.borrowerUserId
    ? [borrowerRequest, buildManagerRequest('cardOverdue', reminder)]
    : [borrowerRequest];
}

export function sendDueReminders(context: ServiceContext): Promise<void> {
  return runTransaction(context, async transaction => {
    const now = context.clock.now();
    const dueReminders = await claimDueReminders(
      transaction.db,
      now,
      MAX_REMINDERS_PER_RUN,
    );
    await sendNotifications(
      transaction,
      dueReminders
        .filter(({kind, status, endAt}) =>
          isReminderApplicable(
            kind,
            {status, end: endAt.getTime()},
            now.getTime(),
          ),
        )
        .flatMap(listRequests),
    );
  });
}
