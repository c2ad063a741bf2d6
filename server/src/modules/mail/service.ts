import type {ServiceContext} from '../../core/context';
import type {Mail} from '../../gateways/Mailer';
import {enqueueJobs, type QueuedJob} from '../../jobs/queuedJob';

/** The payload is encrypted because mail contains sign-in codes and signed links. */
export const sendMailJob: QueuedJob<{encryptedMail: string}> = {
  name: 'send_mail',
  execute: ({mailer, secrets}, {encryptedMail}) =>
    mailer.sendMail(JSON.parse(secrets.decryptText(encryptedMail))),
};

/** Urgent mail, which a person is waiting for, overtakes a backlog of notifications. */
export function enqueueMails(
  context: ServiceContext,
  mails: Omit<Mail, 'attachments'>[],
  {isUrgent = false}: {isUrgent?: boolean} = {},
): Promise<void> {
  return enqueueJobs(
    context,
    {...sendMailJob, priority: isUrgent ? -1 : 0},
    mails.map(mail => ({
      encryptedMail: context.secrets.encryptText(JSON.stringify(mail)),
    })),
  );
}
