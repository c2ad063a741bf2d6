import type {ServerModule} from '../core/serverModule';
import {accountsModule} from './accounts';
import {auditModule} from './audit';
import {authModule} from './auth';
import {booksModule} from './books';
import {calendarFeedModule} from './calendarFeed';
import {cardsModule} from './cards';
import {commentsModule} from './comments';
import {foldersModule} from './folders';
import {groupsModule} from './groups';
import {importsModule} from './imports';
import {itemsModule} from './items';
import {likesModule} from './likes';
import {mailModule} from './mail';
import {messagesModule} from './messages';
import {noticesModule} from './notices';
import {notificationsModule} from './notifications';
import {paymentsModule} from './payments';
import {printingModule} from './printing';
import {remindersModule} from './reminders';
import {reportsModule} from './reports';
import {reservationsModule} from './reservations';
import {reviewsModule} from './reviews';
import {supportModule} from './support';
import {systemModule} from './system';
import {uploadsModule} from './uploads';
import {waitlistModule} from './waitlist';

/** Event handlers and scheduled jobs run in this order. */
export const modules: readonly ServerModule[] = [
  systemModule,
  mailModule,
  authModule,
  accountsModule,
  groupsModule,
  cardsModule,
  printingModule,
  uploadsModule,
  booksModule,
  foldersModule,
  reservationsModule,
  paymentsModule,
  itemsModule,
  likesModule,
  waitlistModule,
  reviewsModule,
  commentsModule,
  messagesModule,
  noticesModule,
  supportModule,
  importsModule,
  remindersModule,
  notificationsModule,
  calendarFeedModule,
  reportsModule,
  auditModule,
];
