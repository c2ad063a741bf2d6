/** borrower is the member who owns the sample's reservation or post. */
export const CALLER_NAMES = [
  'anonymous',
  'revokedCard',
  'nonMember',
  'foreignAdmin',
  'card',
  'member',
  'borrower',
  'admin',
];

// Each key has one outcome for each of CALLER_NAMES.
const routesByOutcomes = {
  'ok ok ok ok ok ok ok ok': `
    GET /health
    GET /openapi.json
    POST /auth/signup
    POST /auth/code
    POST /auth/login
    POST /auth/card
    POST /auth/refresh
    POST /auth/logout
    GET /uploads/:token
    GET /uploads/:token/thumbnail
    POST /email-settings/unsubscribe
    GET /calendars/:token/loans.ics`,
  '401 401 401 401 401 401 401 401': `
    POST /payments/webhook`,
  '401 401 ok ok ok ok ok ok': `
    GET /me
    GET /me/favourites
    GET /groups
    GET /books/:isbn
    POST /uploads
    POST /support
    GET /reservations
    GET /reservations/summary
    GET /waitlist-entries
    GET /reminders
    GET /notifications
    GET /notifications/unread-count`,
  '401 401 ok ok 403 ok ok ok': `
    GET /items/import/template
    GET /cards/import/template
    PATCH /me
    POST /groups
    POST /groups/join
    POST /invitations/preview
    GET /email-settings
    PATCH /email-settings
    POST /push-tokens
    GET /calendar-feed
    POST /calendar-feed
    DELETE /calendar-feed`,
  // Both admins are the last of their group.
  '401 401 ok 409 403 ok ok 409': `
    DELETE /me`,
  '401 401 404 404 ok ok ok ok': `
    GET /groups/:id
    GET /groups/:id/today
    GET /groups/:id/items
    GET /groups/:id/items/by-isbn/:isbn
    GET /groups/:id/hashtags
    GET /groups/:id/folders
    GET /groups/:id/notices
    GET /notices/:id
    GET /items/:id
    GET /items/by-code/:qrCode
    GET /items/:id/availability
    GET /items/:id/schedule
    GET /items/:id/lending
    GET /items/:id/reviews
    GET /items/:id/reviews/summary
    GET /items/:id/comments
    POST /items/:id/comments
    POST /reservations
    POST /reservations/quote
    POST /reservations/borrow-now
    POST /reservation-batches
    POST /reservation-batches/quote
    POST /waitlist-entries`,
  '401 401 404 404 403 ok ok ok': `
    PUT /items/:id/like
    DELETE /items/:id/like`,
  '401 401 404 404 403 403 ok 403': `
    POST /items/:id/reviews`,
  '401 401 404 404 403 403 ok ok': `
    DELETE /reviews/:id
    DELETE /comments/:id`,
  '401 401 404 404 404 404 ok ok': `
    GET /reservations/:id
    GET /reservations/:id/extension
    GET /reservations/:id/messages
    POST /reservations/:id/messages
    GET /reservations/:id/payment
    POST /reservations/:id/payment/sync
    POST /reservations/:id/pickup
    POST /reservations/:id/return
    POST /reservations/:id/cancel
    POST /reservations/:id/extend
    POST /reservations/:id/condition
    GET /reservation-batches/:id
    POST /reservation-batches/:id/pickup
    POST /reservation-batches/:id/return`,
  '401 401 404 404 404 404 ok 403': `
    POST /reservations/:id/checkout`,
  '401 401 404 404 404 404 ok 404': `
    DELETE /waitlist-entries/:id
    POST /notifications/:id/read`,
  '401 401 404 404 404 404 403 ok': `
    POST /reservations/:id/confirm
    POST /reservations/:id/reject
    POST /reservations/:id/block-for-repair
    POST /reservations/:id/refund`,
  '401 401 404 404 403 403 403 ok': `
    PATCH /groups/:id
    DELETE /groups/:id
    GET /groups/:id/members
    PATCH /memberships/:id
    DELETE /memberships/:id
    GET /groups/:id/invitations
    POST /groups/:id/invitations
    DELETE /invitations/:id
    POST /groups/:id/cards
    GET /cards/:id
    PATCH /cards/:id
    POST /cards/:id/replace
    POST /groups/:id/cards/import
    POST /groups/:id/card-sheets
    POST /groups/:id/label-sheets
    POST /groups/:id/folders
    PATCH /folders/:id
    DELETE /folders/:id
    POST /groups/:id/notices
    PATCH /notices/:id
    DELETE /notices/:id
    GET /groups/:id/archived-items
    POST /items
    PATCH /items/:id
    DELETE /items/:id
    POST /items/:id/copies
    POST /items/:id/restore
    PUT /items/:id/groups/:groupId
    DELETE /items/:id/groups/:groupId
    POST /items/:id/blocked-ranges
    DELETE /items/:id/blocked-ranges/:rangeId
    POST /items/import
    POST /items/import/isbns
    GET /items/export
    GET /groups/:id/loans
    POST /groups/:id/loans
    GET /groups/:id/loans/summary
    GET /groups/:id/loans/export
    POST /groups/:id/returns
    GET /groups/:id/payments
    GET /groups/:id/payout-account
    POST /groups/:id/payout-account
    POST /groups/:id/payout-account/sync
    GET /groups/:id/report
    GET /groups/:id/audit-log`,
};

export const outcomesByRoute = Object.fromEntries(
  Object.entries(routesByOutcomes).flatMap(([outcomes, routes]) =>
    routes
      .trim()
      .split(/\n\s*/)
      .map(routeKey => [routeKey, outcomes]),
  ),
);
