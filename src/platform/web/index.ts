import {createLazyChart} from '../createLazyChart';
import {getDeviceLocale} from '../getDeviceLocale';
import type {PlatformAdapters} from '../types';
import {ActivityMonitor} from './ActivityMonitor';
import {CheckoutView} from './CheckoutView';
import {CodeScanner} from './CodeScanner';
import {confirmUnload} from './confirmUnload';
import {documentPicker, imagePicker} from './filePickers';
import {fileSharer} from './fileSharer';
import {createIncomingLinks} from './incomingLinks';
import {linkSharer} from './linkSharer';
import {reminderScheduler} from './reminderScheduler';
import {subscribeToKeyboardScans} from './keyboardScans';
import {tokenStore} from './tokenStore';

export const webAdapters: PlatformAdapters = {
  fixedServerUrl: location.origin,
  tokenStore,
  CodeScanner,
  imagePicker,
  documentPicker,
  fileSharer,
  CheckoutView,
  reminderScheduler,
  Chart: createLazyChart(() => import('./Chart')),
  clipboard: {copyText: async text => navigator.clipboard.writeText(text)},
  linkSharer,
  incomingLinks: createIncomingLinks(),
  ActivityMonitor,
  subscribeToKeyboardScans,
  hasPhysicalKeyboard: !matchMedia('(pointer: coarse)').matches,
  confirmUnload,
  getDeviceLocale,
  applyAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  openExternalUrl: async url => location.assign(url),
  openAppSettings: null,
  reloadApp: () => location.reload(),
};
