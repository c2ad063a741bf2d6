// Responses for the routes that screens read and the in-memory server does not implement.
import {EMAIL_CATEGORIES} from '@lendcrate/domain';

const buildPage = (data = []) => ({data, nextCursor: null});

const bodiesByPath = {
  '/calendar-feed': {url: null},
  '/email-settings': Object.fromEntries(
    EMAIL_CATEGORIES.map(category => [category, true]),
  ),
  '/groups/:id/archived-items': buildPage(),
  '/groups/:id/audit-log': buildPage(),
  '/groups/:id/folders': buildPage(),
  '/groups/:id/hashtags': buildPage(),
  '/groups/:id/invitations': buildPage(),
  '/groups/:id/loans': buildPage(),
  '/groups/:id/loans/summary': {
    dueCount: 0,
    overdueCount: 0,
    toConfirmCount: 0,
  },
  '/groups/:id/members': buildPage(),
  '/groups/:id/notices': buildPage(),
  '/groups/:id/payments': buildPage(),
  '/groups/:id/payout-account': {
    status: 'none',
    isOnboarding: false,
    settlementFeePercent: 10,
  },
  '/groups/:id/report': {
    currentMonth: '2027-03',
    months: [{month: '2027-03', loanCount: 4}],
    mostBorrowed: [{id: 'item-1', name: 'Tripod', loanCount: 4}],
    itemCount: 1,
    neverBorrowedCount: 0,
    neverBorrowed: [],
    onTimeCount: 3,
    lateCount: 1,
  },
  '/items/:id/comments': buildPage(),
  '/items/:id/reviews': buildPage(),
  '/items/:id/reviews/summary': {
    averageRating: null,
    reviewCount: 0,
    canReview: false,
    ownReview: null,
  },
  '/me/favourites': buildPage(),
  '/notifications': buildPage(),
  '/notifications/unread-count': {unreadCount: 0},
  '/reminders': buildPage(),
  '/reservations/:id/extension': {longestPeriod: null},
  '/reservations/:id/messages': buildPage(),
  '/reservations/:id/payment': {payment: null, cancellationRefund: null},
  '/waitlist-entries': buildPage(),
};

export const fixtureRoutes = Object.fromEntries(
  Object.entries(bodiesByPath).map(([path, body]) => [
    `GET ${path}`,
    () => body,
  ]),
);
