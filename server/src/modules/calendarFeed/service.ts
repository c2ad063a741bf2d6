import {
  addDays,
  DAY_MS,
  requireFound,
  type CalendarFeed,
} from '@lendcrate/domain';
import {ICalCalendar, ICalEventTransparency} from 'ical-generator';
import type {ServiceContext} from '../../core/context';
import {generateToken, hashToken} from '../../core/secrets';
import {lockActiveUser} from '../accounts/userService';
import {getLocalPeriod} from '../reservations/service';
import * as queries from './queries';

const HISTORY_MS = 90 * DAY_MS;
const MAX_EVENT_COUNT = 1000;
const REFRESH_INTERVAL_SECONDS = 3600;

function buildFeedUrl({config}: ServiceContext, token: string): string {
  return `${config.publicUrl}/calendars/${token}/loans.ics`;
}

export async function getCalendarFeed(
  context: ServiceContext,
  userId: string,
): Promise<CalendarFeed> {
  const feed = await queries.selectFeed(context.db, 'userId', userId);
  return {
    url: feed
      ? buildFeedUrl(context, context.secrets.decryptText(feed.encryptedToken))
      : null,
  };
}

/** The user's earlier URL stops working. */
export async function createCalendarFeed(
  context: ServiceContext,
  userId: string,
): Promise<CalendarFeed> {
  await lockActiveUser(context, userId);
  const token = generateToken();
  await queries.upsertFeed(context.db, {
    userId,
    tokenHash: hashToken(token),
    encryptedToken: context.secrets.encryptText(token),
  });
  return {url: buildFeedUrl(context, token)};
}

export function revokeCalendarFeed(
  {db}: ServiceContext,
  userId: string,
): Promise<void> {
  return queries.deleteFeed(db, userId);
}

export async function renderCalendar(
  {db, clock, config}: ServiceContext,
  token: string,
): Promise<string> {
  const {userId} = requireFound(
    await queries.selectFeed(db, 'tokenHash', hashToken(token)),
    'The calendar token',
  );
  const now = clock.now();
  const loans = await queries.selectFeedLoans(
    db,
    userId,
    new Date(now.getTime() - HISTORY_MS),
    MAX_EVENT_COUNT,
  );
  return new ICalCalendar({
    name: 'Lendcrate',
    prodId: {company: 'Lendcrate', product: 'Loans'},
    ttl: REFRESH_INTERVAL_SECONDS,
    events: loans.map(({reservation, itemName}) => {
      const {startDate, endDate} = getLocalPeriod(reservation);
      const url = `${config.publicUrl}/app/reservations/${reservation.id}`;
      return {
        id: reservation.id,
        stamp: now,
        summary:
          reservation.qty > 1 ? `${itemName} × ${reservation.qty}` : itemName,
        url,
        description: url,
        transparency: ICalEventTransparency.TRANSPARENT,
        // DTEND of an all-day event is the day after its last.
        ...(reservation.isHourly
          ? {start: reservation.startAt, end: reservation.endAt}
          : {
              allDay: true,
              start: new Date(startDate),
              end: new Date(addDays(endDate, 1)),
            }),
      };
    }),
  }).toString();
}
