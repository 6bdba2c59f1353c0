import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { CacheFile } from '@/db/cache/cacheFile';
import type { SqlConnection } from '@/db/database';
import type { CalendarDate } from '@/domain/calendar/dates';
import type { Settings } from '@/domain/user/settings';

import type { Billing } from './billing';

export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface LocalNotification {
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
}

export interface Notifier {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** False for a build without the credentials that `getPushToken` needs. */
  isPushConfigured: boolean;
  /** Rejects if the push service is unreachable. */
  getPushToken(): Promise<string>;
  /** Reports the `url` of each tap, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** In points. */
export interface PaperSize {
  width: number;
  height: number;
  margin: number;
}

export interface PrintedDocument {
  name: string;
  html: string;
  paper: PaperSize;
}

/** Every shared file's name must start with `studbook-`, which `deleteCachedDocuments` matches. */
export interface Files {
  /** Accepts any MIME type. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  /** Prints the document to a PDF file and opens the share sheet with it. */
  sharePdf(document: PrintedDocument): Promise<void>;
  /** Renders `view` as a PNG image and opens the share sheet with it. */
  shareViewImage(view: View, fileName: string): Promise<void>;
  /** Does nothing if there is no file at `uri`. */
  deleteFile(uri: string): void;
  /** Deletes the app's copies of every shared and picked file. */
  deleteCachedDocuments(): void;
  /** A thumbnail as a data URI. Rejects if the photo is neither cached nor reachable. */
  encodePhoto(url: string): Promise<string>;
  /** A bundled TrueType font as a data URI. */
  encodeFont(assetId: number): Promise<string>;
}

export interface TextRecognizer {
  /** The lines of text in a photo, recognised on the device. */
  recognizeText(imageUri: string): Promise<string[]>;
}

export interface DatePickerProps {
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  accessibilityLabel: string;
  onChange(date: CalendarDate): void;
  /** Called when a picker that is a dialog closes, with or without a change. */
  onClose(): void;
}

export interface DeviceLocale {
  currencyCode: string | null;
}

/** The app's device and network dependencies, which an entry point injects. */
export interface Services {
  http: AxiosInstance;
  /** Opens the file that holds the user's records. */
  openConnection(): Promise<SqlConnection>;
  cacheFile: CacheFile;
  createId(): string;
  /** In the user's order of preference. */
  getLocales(): DeviceLocale[];
  billing: Billing;
  notifier: Notifier;
  files: Files;
  textRecognizer: TextRecognizer;
  /** Asks the system to run `task` periodically. Must be called while the bundle loads. */
  registerBackgroundTask(task: () => Promise<void>): void;
  /** Themes what the system draws: dialogs, pickers, the share sheet and scroll indicators. */
  setNativeAppearance(appearance: Settings['appearance']): void;
  /** The picker opens on mount and closes on unmount. */
  DatePicker: ComponentType<DatePickerProps>;
  /** An optional control that Today renders while the collection is empty. */
  CollectionStarter?: ComponentType;
}
