import type {QueuedJob} from '../../jobs/queuedJob';
import {findImageContent, STORED_IMAGE_TYPE} from '../uploads/service';
import {selectTicketDetails, type TicketDetails} from './queries';

/** Names are quoted as JSON, so that one cannot imitate another line of the summary. */
function formatTicket(ticket: TicketDetails): string {
  const authorName = JSON.stringify(ticket.authorName);
  const sender = ticket.authorEmail
    ? `${authorName} <${ticket.authorEmail}>, userId ${ticket.authorId}`
    : `card ${authorName} of group ${JSON.stringify(ticket.cardGroupName)}, membershipId ${ticket.authorId}`;
  return [
    `Ticket: ${ticket.id}`,
    `From: ${sender}`,
    `Created: ${ticket.createdAt.toISOString()}`,
    '',
    ticket.body,
  ].join('\n');
}

/** The screenshot is attached, because a signed URL would expire before the mail is read. */
export const mailSupportTicketJob: QueuedJob<{ticketId: string}> = {
  name: 'mail_support_ticket',
  async execute(context, {ticketId}) {
    const ticket = await selectTicketDetails(context.db, ticketId);
    // The ticket is absent once its author's account is deleted.
    if (!ticket) {
      return;
    }
    const screenshot =
      ticket.uploadId && (await findImageContent(context, ticket.uploadId));
    await context.mailer.sendMail({
      to: context.config.supportEmail,
      replyTo: ticket.authorEmail ?? undefined,
      subject: `[Lendcrate support] ${ticket.subject.replace(/\s+/g, ' ')}`,
      text: formatTicket(ticket),
      attachments: screenshot
        ? [
            {
              filename: 'screenshot.jpg',
              content: screenshot,
              contentType: STORED_IMAGE_TYPE,
            },
          ]
        : [],
    });
  },
};
