import Clipboard from '@react-native-clipboard/clipboard';
import {Appearance, Linking} from 'react-native';
import {createLazyChart} from '../createLazyChart';
import {getDeviceLocale} from '../getDeviceLocale';
import type {PlatformAdapters} from '../types';
import {ActivityMonitor} from './ActivityMonitor';
import {CheckoutView} from './CheckoutView';
import {CodeScanner} from './CodeScanner';
import {documentPicker} from './documentPicker';
import {fileSharer} from './fileSharer';
import {imagePicker} from './imagePicker';
import {incomingLinks} from './incomingLinks';
import {linkSharer} from './linkSharer';
import {reminderScheduler} from './reminderScheduler';
import {tokenStore} from './tokenStore';

export {registerNotificationHandlers} from './reminderScheduler';

export const nativeAdapters: PlatformAdapters = {
  fixedServerUrl: null,
  tokenStore,
  CodeScanner,
  imagePicker,
  documentPicker,
  fileSharer,
  CheckoutView,
  reminderScheduler,
  Chart: createLazyChart(() => import('./Chart')),
  clipboard: {copyText: async text => Clipboard.setString(text)},
  linkSharer,
  incomingLinks,
  ActivityMonitor,
  subscribeToKeyboardScans: null,
  hasPhysicalKeyboard: false,
  confirmUnload: null,
  getDeviceLocale,
  applyAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
  openExternalUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  reloadApp: null,
};
