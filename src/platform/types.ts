import type {TokenPair} from '@lendcrate/domain';
import type {EChartsCoreOption} from 'echarts/core';
import type {ComponentType, ReactNode} from 'react';

export type Unsubscribe = () => void;

/** The keychain on a phone; localStorage in a browser. */
export interface TokenStore {
  loadTokens(): Promise<TokenPair | null>;
  saveTokens(tokens: TokenPair): Promise<void>;
  clearTokens(): Promise<void>;
  /** Calls listener when another browser tab may have written. Never fires on a phone. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}

/** `isbn` decodes EAN-13; `all` decodes QR and EAN-13. */
export type CodeKind = 'qr' | 'isbn' | 'all';
export type CameraFacing = 'back' | 'front';

export type ScannerStatus =
  | {state: 'starting' | 'denied' | 'unavailable'}
  | {state: 'ready'; hasTorch: boolean; canSwitchCamera: boolean};

/** The preview fills its parent and requests camera permission when first active. */
export interface CodeScannerProps {
  kind: CodeKind;
  facing: CameraFacing;
  /** false releases the camera. It is also released while the app is in the background. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every decoded frame; the caller deduplicates. */
  onCode(text: string): void;
  onStatusChange(status: ScannerStatus): void;
}

export interface PickedFile {
  name: string;
  mimeType: string;
  sizeBytes: number | null;
  /** Adds the content as a multipart file part. Can be called repeatedly. */
  appendToFormData(formData: FormData, fieldName: string): void;
}

export interface PickedImage extends PickedFile {
  /** A local URI for `<Image>`. */
  previewUri: string;
}

export type ImageSource = 'camera' | 'library';

export type ImagePickerResult =
  | {status: 'picked'; images: PickedImage[]}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface ImagePicker {
  /** false in a desktop browser, where only `library` should be offered. */
  hasCamera: boolean;
  pickImages(options: {
    source: ImageSource;
    maxCount: number;
  }): Promise<ImagePickerResult>;
}

export interface DocumentPicker {
  /** Picks a CSV, TSV or Excel file. Resolves to null when cancelled. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

export interface FileDescription {
  fileName: string;
  mimeType: string;
}

/** A phone shows the share sheet. A browser opens a PDF in a tab and saves any other file. */
export interface FileSharer {
  /**
   * `download` is an API client call with `responseType: 'blob'`, so it has the
   * client's authentication, timeout and errors; its rejection is passed on.
   * Call this before any `await` in a press handler, or browsers block the tab.
   */
  shareDownload(
    file: FileDescription & {download(): Promise<Blob>},
  ): Promise<void>;
  /** Writes `text` as UTF-8. */
  shareText(file: FileDescription & {text: string}): Promise<void>;
}

/** A WebView that fills its parent on a phone; a redirect on mount in a browser. */
export interface CheckoutViewProps {
  checkoutUrl: string;
  /** true for the success and cancel URLs, which the WebView must not load. */
  isReturnUrl(url: string): boolean;
  /** Phone only. A browser loads the return URL as a new page. */
  onReturn(url: string): void;
  onLoadError(): void;
}

export interface LocalReminder {
  /** Scheduling an existing id replaces that reminder. */
  id: string;
  reservationId: string;
  title: string;
  body: string;
  /** Epoch milliseconds; must be in the future. */
  alertAtMs: number;
}

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderScheduler {
  /** The operating system's limit. 0 in a browser, which cannot schedule notifications. */
  maxPendingCount: number;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  listPendingReminders(): Promise<LocalReminder[]>;
  /** `channelName` is the translated name in Android's notification settings. */
  scheduleReminder(reminder: LocalReminder, channelName: string): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Removes pending and displayed notifications. */
  cancelAllReminders(): Promise<void>;
  /** Reports presses on a reminder, including the one that launched the app. */
  subscribeToPresses(listener: (reservationId: string) => void): Unsubscribe;
}

/** Draws the series types in chartModules. Fills its parent's width. */
export interface ChartProps {
  option: EChartsCoreOption;
  height: number;
  accessibilityLabel: string;
}

export interface LinkSharer {
  /** false in a browser without the Web Share API. */
  canShare: boolean;
  /** Also resolves when the user dismisses the share sheet. */
  shareLink(link: {title: string; url: string}): Promise<void>;
}

export interface IncomingLink {
  /** What follows `/app/` or `lendcrate://`, with the query: `card`, `i/7K2M9QX4TB`. */
  path: string;
  /** The text after `#`: a card or invitation token. */
  fragment: string | null;
}

/** A browser's fragment is removed from the address bar and history before it is reported. */
export interface IncomingLinks {
  /** The link that launched the app. In a browser, the page's URL at load. */
  getInitialLink(): Promise<IncomingLink | null>;
  /** Links opened while the app runs. In a browser, fragment changes only. */
  subscribeToLinks(listener: (link: IncomingLink) => void): Unsubscribe;
}

/** Fills its parent and reports touches, typing and scrolling, also inside dialogs. */
export interface ActivityMonitorProps {
  onActivity(): void;
  children: ReactNode;
}

export interface DeviceLocale {
  /** BCP 47, such as `ja-JP`. */
  languageTag: string;
  /** IANA name. */
  timeZone: string;
  /** ISO 4217; not necessarily a currency that groups support. */
  currency: string;
}

/** Everything that differs between a phone and a browser. Each entry point passes its own to App. */
export interface PlatformAdapters {
  /** The page's origin in a browser. null on a phone, where the user sets the address. */
  fixedServerUrl: string | null;
  tokenStore: TokenStore;
  CodeScanner: ComponentType<CodeScannerProps>;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  fileSharer: FileSharer;
  CheckoutView: ComponentType<CheckoutViewProps>;
  reminderScheduler: ReminderScheduler;
  Chart: ComponentType<ChartProps>;
  clipboard: {copyText(text: string): Promise<void>};
  linkSharer: LinkSharer;
  incomingLinks: IncomingLinks;
  ActivityMonitor: ComponentType<ActivityMonitorProps>;
  /** Reports to the latest listener each code that a USB scanner types outside a field. null on a phone. */
  subscribeToKeyboardScans:
    ((listener: (text: string) => void) => () => void) | null;
  /** True where the main pointer is a mouse, so typing needs no on-screen keyboard. */
  hasPhysicalKeyboard: boolean;
  /** Makes a browser ask before it unloads the page, until the result is called. null on a phone. */
  confirmUnload: (() => () => void) | null;
  getDeviceLocale(): DeviceLocale;
  /** Sets the colour scheme of what the system draws, such as the keyboard and scroll bars. */
  applyAppearance(appearance: 'system' | 'light' | 'dark'): void;
  /** Opens the system browser on a phone; navigates the current tab in a browser. */
  openExternalUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. null in a browser. */
  openAppSettings: (() => Promise<void>) | null;
  /** Reloads the page, which is how a browser retries a failed dynamic import. null on a phone. */
  reloadApp: (() => void) | null;
}
