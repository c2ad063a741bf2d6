import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** Raw header lines by lower-cased name. */
  headers: Record<string, string>;
  attachmentNames: string[];
}

/** A loopback SMTP server that keeps what it receives. */
export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  listMails(to?: string): ReceivedMail[];
  /** The code in the newest sign-in mail to that address. */
  findSignInCode(to: string): string | undefined;
  /** While false, every connection is refused with 421. */
  setAvailable(isAvailable: boolean): void;
  stop(): Promise<void>;
}

export async function startMailbox(): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  let isAccepting = true;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(
        isAccepting
          ? null
          : Object.assign(new Error('Service not available'), {
              responseCode: 421,
            }),
      ),
    onData(stream, {envelope}, callback) {
      simpleParser(stream, {skipTextToHtml: true}).then(
        ({subject = '', text = '', headerLines, attachments}) => {
          for (const {address} of envelope.rcptTo) {
            mails.push({
              to: address,
              subject,
              text,
              headers: Object.fromEntries(
                headerLines.map(({key, line}) => [key, line]),
              ),
              attachmentNames: attachments.map(({filename}) => filename ?? ''),
            });
          }
          callback();
        },
        callback,
      );
    },
  });
  // A client that is killed mid-session resets its connection.
  smtpServer.on('error', error => console.warn(`Mailbox: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMails: to =>
      mails.filter(mail => !to || mail.to === to.toLowerCase()).reverse(),
    findSignInCode: to =>
      mails
        .filter(
          mail =>
            mail.to === to.toLowerCase() && !mail.headers['list-unsubscribe'],
        )
        .at(-1)
        ?.text.match(/\d{6}/)?.[0],
    setAvailable(isAvailable) {
      isAccepting = isAvailable;
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
