import type { ComponentType } from 'react';

import type { Coordinates } from '../utils/distance';

import type { MapViewProps } from './mapTypes';

export type LocationResult =
  | { status: 'located'; position: Coordinates; isApproximate: boolean }
  /** `canAskAgain` is false when only the system settings can grant the permission. */
  | { status: 'denied'; canAskAgain: boolean }
  /** Location services are off, or no fix arrived before the timeout. */
  | { status: 'unavailable' };

export interface LocationService {
  /** Reads the permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Prompts for the permission if necessary, then waits for a fix. Never rejects. */
  getCurrentPosition(): Promise<LocationResult>;
}

export type CalendarEntry = { title: string; location: string; notes: string } & (
  | { isAllDay: false; /** ISO 8601 instants. */ startsAt: string; endsAt: string }
  | { isAllDay: true; /** `YYYY-MM-DD`, both inclusive. */ firstDate: string; lastDate: string }
);

/** `unavailable` means that the device has no writable calendar. */
type CalendarResult = 'added' | 'duplicate' | 'denied' | 'unavailable';

export interface CalendarService {
  /** Prompts for the permission if necessary. Skips an entry with the same title and start. */
  addEntry(entry: CalendarEntry): Promise<CalendarResult>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** A modal picker, open for as long as it is mounted. Values are `YYYY-MM-DD` or `HH:MM`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

export interface LinkingService {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  openWalkingDirections(destination: Coordinates): Promise<void>;
  /** Returns the deep link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Reports deep links received while running. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface HapticsService {
  playLightImpact(): void;
}

export interface PickedFile {
  name: string;
  /** A local URI that an image component can display. */
  uri: string;
  sizeBytes: number;
  /** Reads the content, in a form that `createUploadOptions` can send. */
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Each method resolves to null when the user cancels. */
export interface FilePickerService {
  pickDocument(): Promise<PickedFile | null>;
  /** The result is a JPEG, whatever the format in the photo library. */
  pickPhoto(): Promise<PickedFile | null>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface Clock {
  now(): Date;
}

/** Everything that needs a device. An entry point builds it and passes it to `App`. */
export interface Services {
  apiBaseUrl: string;
  appVersion: string;
  calendar: CalendarService;
  clock: Clock;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  fetch: (request: Request, init?: RequestInit) => Promise<Response>;
  filePicker: FilePickerService;
  /** For downloaded values too large for `storage`. The system may evict them. */
  fileStorage: KeyValueStorage;
  /** Returns a random UUID. Hermes has no `crypto`. */
  generateId: () => string;
  haptics: HapticsService;
  linking: LinkingService;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  network: NetworkService;
  /** Keys may contain only letters, digits, `.`, `-` and `_`. */
  secureStorage: KeyValueStorage;
  share: ShareService;
  storage: KeyValueStorage;
}
