import {NOTIFICATION_TEXTS} from '@lendcrate/domain';

export const notifications = {
  titles: {Notifications: 'Notifications'},
  kinds: NOTIFICATION_TEXTS.en,
  unreadButton: 'Notifications, {{unreadCount}} unread',
  new: 'New',
  formerUser: 'A former user',
  emptyTitle: 'Nothing new',
  emptyMessage: 'Reminders, messages and changes to your loans appear here.',
  emailTitle: 'Email me about',
  categories: {
    reminders: 'Pickup and return reminders',
    messages: 'New messages',
    changes: 'Changes to my reservations and waitlist',
    payments: 'Payments and refunds',
    newReservations: 'New reservations in groups I manage',
    adminTasks: 'Returns and loans that need an admin',
  },
  unsubscribe: {
    title: 'Stop emails like this one?',
    message: 'You’ll still see these notifications in the app.',
    action: 'Unsubscribe',
    doneTitle: 'You’re unsubscribed',
    doneMessage:
      'Emails for “{{category}}” are off. You can turn them back on in Account.',
  },
  errors: {},
  fieldErrors: {},
};
