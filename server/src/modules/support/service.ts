import {randomUUID} from 'node:crypto';
import type {SupportTicket, SupportTicketInput} from '@lendcrate/domain';
import type {Caller} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {enqueueJobs} from '../../jobs/queuedJob';
import {lockActiveUser} from '../accounts/userService';
import {referenceUploads, releaseUploads} from '../uploads/service';
import {mailSupportTicketJob} from './jobs';
import {deleteTicketsByAuthor, insertTicket} from './queries';

export async function createTicket(
  context: ServiceContext,
  caller: Caller,
  {subject, body, imageUrl}: SupportTicketInput,
): Promise<SupportTicket> {
  await lockActiveUser(context, caller.userId);
  const [uploadId = null] = await referenceUploads(context, {
    urls: imageUrl ? [imageUrl] : [],
    purpose: 'support',
    field: 'imageUrl',
  });
  const id = randomUUID();
  await insertTicket(context.db, {
    id,
    authorId: caller.actorId,
    subject,
    body,
    uploadId,
    createdAt: context.clock.now(),
  });
  await enqueueJobs(context, mailSupportTicketJob, [{ticketId: id}]);
  return {id};
}

export async function deleteUserTickets(
  context: ServiceContext,
  {userId}: {userId: string},
): Promise<void> {
  await releaseUploads(
    context,
    await deleteTicketsByAuthor(context.db, userId),
  );
}
