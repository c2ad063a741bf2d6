import {account} from './account';
import {app} from './app';
import {auth} from './auth';
import {cards} from './cards';
import {common} from './common';
import {community} from './community';
import {groups} from './groups';
import {imports} from './imports';
import {items} from './items';
import {loans} from './loans';
import {notifications} from './notifications';
import {payments} from './payments';
import {reports} from './reports';
import {scan} from './scan';

export const en = {
  account,
  app,
  auth,
  cards,
  common,
  community,
  groups,
  imports,
  items,
  loans,
  notifications,
  payments,
  reports,
  scan,
};
