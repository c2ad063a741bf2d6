import {
  EMAIL_CATEGORIES_BY_KIND,
  NOTIFICATION_TEXTS,
  type Locale,
  type LocalPeriod,
  type Notification,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import type {Mail} from '../../gateways/Mailer';
import {createUnsubscribeToken} from './settingsService';

export interface MailRecipient {
  userId: string;
  email: string;
  locale: Locale;
}

interface MailTexts {
  dateFormat: Intl.DateTimeFormat;
  formatSubject(firstTitle: string, otherCount: number): string;
  unsubscribe: string;
}

const DATE_OPTIONS = {dateStyle: 'long', timeZone: 'UTC'} as const;

const mailTexts: Record<Locale, MailTexts> = {
  en: {
    dateFormat: new Intl.DateTimeFormat('en', DATE_OPTIONS),
    formatSubject: (firstTitle, otherCount) =>
      `${firstTitle}, and ${otherCount} more`,
    unsubscribe: 'Unsubscribe from emails like this one:',
  },
  ja: {
    dateFormat: new Intl.DateTimeFormat('ja', DATE_OPTIONS),
    formatSubject: (firstTitle, otherCount) =>
      `${firstTitle}(ほか${otherCount}件)`,
    unsubscribe: 'この種類のメールの配信停止:',
  },
};

export function formatTitle(
  notification: Notification,
  locale: Locale,
): string {
  return NOTIFICATION_TEXTS[locale][notification.kind].replace(
    /\{\{(\w+)\}\}/g,
    (_match, field: keyof Notification) => String(notification[field]),
  );
}

function formatPeriod(
  {startDate, endDate, startTime, endTime}: LocalPeriod,
  locale: Locale,
): string {
  const dates = mailTexts[locale].dateFormat.formatRange(
    new Date(startDate),
    new Date(endDate),
  );
  return startTime ? `${dates} ${startTime}–${endTime}` : dates;
}

/** The screen that a notification opens. */
export function buildNotificationUrl(
  publicUrl: string,
  {kind, reservationId, groupId, waitlistEntry}: Notification,
): string {
  if (waitlistEntry) {
    const fields = [
      'groupId',
      'qrCode',
      'qty',
      'startDate',
      'endDate',
      'startTime',
      'endTime',
    ] as const;
    const query = new URLSearchParams(
      fields.flatMap((field): [string, string][] =>
        waitlistEntry[field] ? [[field, String(waitlistEntry[field])]] : [],
      ),
    );
    return `${publicUrl}/app/items/${waitlistEntry.itemId}/reserve?${query}`;
  }
  return reservationId
    ? `${publicUrl}/app/reservations/${reservationId}${kind === 'message' ? '/messages' : ''}`
    : `${publicUrl}/app/groups/${groupId}/settings`;
}

/** All of notifications have the same kind. */
export function buildNotificationMail(
  context: ServiceContext,
  {userId, email, locale}: MailRecipient,
  notifications: [Notification, ...Notification[]],
): Mail {
  const {publicUrl} = context.config;
  const texts = mailTexts[locale];
  const [first, ...others] = notifications;
  const firstTitle = formatTitle(first, locale);
  const token = createUnsubscribeToken(
    context,
    userId,
    EMAIL_CATEGORIES_BY_KIND[first.kind],
  );
  const paragraphs = notifications.map(notification =>
    [
      formatTitle(notification, locale),
      notification.period && formatPeriod(notification.period, locale),
      notification.messageText.replace(/^(?=.)/gm, '> '),
      buildNotificationUrl(publicUrl, notification),
    ]
      .filter(Boolean)
      .join('\n'),
  );
  return {
    to: email,
    subject:
      others.length > 0
        ? texts.formatSubject(firstTitle, others.length)
        : firstTitle,
    text: [
      ...paragraphs,
      `-- \nLendcrate\n${texts.unsubscribe} ${publicUrl}/app/unsubscribe?token=${token}`,
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${publicUrl}/email-settings/unsubscribe?token=${token}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
