import type {TokenPair} from '@lendcrate/domain';
import {act, screen} from '@testing-library/react-native';
import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import {ActivityMonitor} from '../../src/platform/native/ActivityMonitor';
import type {
  CodeScannerProps,
  IncomingLink,
  LocalReminder,
  PickedImage,
  PlatformAdapters,
  ReminderPermission,
} from '../../src/platform/types';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value: Value) {
      act(() => listeners.forEach(listener => listener(value)));
    },
  };
}

function FakeCodeScanner({onStatusChange, ...props}: CodeScannerProps) {
  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => {
    reportStatus({state: 'ready', hasTorch: true, canSwitchCamera: true});
  }, []);
  return props.isActive ? <View testID="code-scanner" {...props} /> : null;
}

/** Shows text to the active fake scanner. */
export async function scanCode(text: string) {
  const scanner = await screen.findByTestId('code-scanner');
  act(() => {
    scanner.props.onCode(text);
  });
}

export function createFakeFile(
  name: string,
  content,
  mimeType = 'text/csv',
): PickedImage {
  const file = new File([content], name, {type: mimeType});
  return {
    name,
    mimeType,
    sizeBytes: file.size,
    previewUri: `file:///${name}`,
    appendToFormData: (formData, fieldName) => formData.append(fieldName, file),
  };
}

/** In-memory PlatformAdapters. The pickers and sharers are Jest mocks; the pickers cancel by default. */
export function createFakeAdapters(overrides: Partial<PlatformAdapters> = {}) {
  let storedTokens: TokenPair | null = null;
  let permission: ReminderPermission = 'undetermined';
  const remindersById = new Map<string, LocalReminder>();
  const links = createEmitter<IncomingLink>();
  const reminderPresses = createEmitter<string>();

  const adapters: PlatformAdapters = {
    fixedServerUrl: null,
    tokenStore: {
      loadTokens: async () => storedTokens,
      async saveTokens(tokens) {
        storedTokens = tokens;
      },
      async clearTokens() {
        storedTokens = null;
      },
      subscribeToChanges: () => () => {},
    },
    CodeScanner: FakeCodeScanner,
    imagePicker: {
      hasCamera: true,
      pickImages: jest.fn(async () => ({status: 'cancelled'})),
    },
    documentPicker: {pickSpreadsheet: jest.fn(async () => null)},
    fileSharer: {
      shareDownload: jest.fn(async ({download}) => {
        await download();
      }),
      shareText: jest.fn(async () => {}),
    },
    CheckoutView: props => <View testID="checkout" {...props} />,
    reminderScheduler: {
      maxPendingCount: 50,
      getPermission: async () => permission,
      requestPermission: jest.fn(async () => (permission = 'granted')),
      listPendingReminders: async () => [...remindersById.values()],
      async scheduleReminder(reminder) {
        remindersById.set(reminder.id, reminder);
      },
      async cancelReminder(id) {
        remindersById.delete(id);
      },
      cancelAllReminders: async () => remindersById.clear(),
      subscribeToPresses: reminderPresses.subscribe,
    },
    Chart: ({accessibilityLabel}) => (
      <View accessible role="img" aria-label={accessibilityLabel} />
    ),
    clipboard: {copyText: jest.fn(async () => {})},
    linkSharer: {canShare: true, shareLink: jest.fn(async () => {})},
    incomingLinks: {
      getInitialLink: jest.fn(async () => null),
      subscribeToLinks: links.subscribe,
    },
    ActivityMonitor,
    getDeviceLocale: () => ({
      languageTag: 'en-US',
      timeZone: 'UTC',
      currency: 'USD',
    }),
    applyAppearance: jest.fn(),
    openExternalUrl: jest.fn(async () => {}),
    openAppSettings: jest.fn(async () => {}),
    subscribeToKeyboardScans: null,
    hasPhysicalKeyboard: false,
    confirmUnload: null,
    reloadApp: null,
    ...overrides,
  };
  return {
    ...adapters,
    openLink: links.emit,
    pressReminder: reminderPresses.emit,
  };
}
