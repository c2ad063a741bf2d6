import {EMAIL_CATEGORIES_BY_KIND, type Notification} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {runTransaction} from '../../database/transaction';
import {enqueueJobs, type QueuedJob} from '../../jobs/queuedJob';
import {enqueueMails} from '../mail/service';
import {
  buildNotificationMail,
  buildNotificationUrl,
  formatTitle,
  type MailRecipient,
} from './notificationMail';
import {selectNotificationsByIds} from './readQueries';
import {convertNotification} from './service';
import {claimUndeliveredIds} from './writeQueries';

const BATCH_SIZE = 2000;

interface Push {
  userId: string;
  kind: string;
  payload: Record<string, unknown>;
}

export const sendPushJob: QueuedJob<Push> = {
  name: 'send_push',
  execute: async ({pushGateway}, {userId, kind, payload}) =>
    pushGateway?.send(userId, kind, payload),
};

/** Returns the number of notifications that it claimed. */
async function deliverBatch(context: ServiceContext): Promise<number> {
  const ids = await claimUndeliveredIds(context.db, BATCH_SIZE);
  const rows =
    ids.length > 0 ? await selectNotificationsByIds(context.db, ids) : [];
  const pushes: Push[] = [];
  const digests = new Map<
    string,
    {recipient: MailRecipient; notifications: [Notification, ...Notification[]]}
  >();

  for (const row of rows.reverse()) {
    const {email, locale} = row;
    if (!email || !locale) {
      continue;
    }
    const {recipientId: userId, kind, reservationId} = row.notification;
    const notification = convertNotification(row);
    pushes.push({
      userId,
      kind,
      payload: {
        reservationId,
        title: formatTitle(notification, locale),
        url: buildNotificationUrl(context.config.publicUrl, notification),
      },
    });

    const digestKey = `${userId} ${kind}`;
    const digest = digests.get(digestKey);
    if (digest) {
      digest.notifications.push(notification);
    } else if (!row.optOuts.includes(EMAIL_CATEGORIES_BY_KIND[kind])) {
      digests.set(digestKey, {
        recipient: {userId, email, locale},
        notifications: [notification],
      });
    }
  }

  await enqueueMails(
    context,
    Array.from(digests.values(), ({recipient, notifications}) =>
      buildNotificationMail(context, recipient, notifications),
    ),
  );
  await enqueueJobs(context, sendPushJob, context.pushGateway ? pushes : []);
  return ids.length;
}

/** Enqueues one push per notification, and one email per recipient and kind. */
export async function deliverNotifications(
  context: ServiceContext,
): Promise<void> {
  let claimedCount: number;
  do {
    claimedCount = await runTransaction(context, deliverBatch);
  } while (claimedCount === BATCH_SIZE);
}
