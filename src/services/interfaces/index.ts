import type { ComponentType } from 'react';
import type { DateTimePickerProps } from './dateTimePicker';
import type {
  BackgroundTaskService,
  ConnectivityService,
  DisplayService,
  HapticsService,
  LinkService,
  LocationService,
  NotificationService,
  PermissionService,
  ScreenReaderService,
  SpeechService,
} from './device';
import type { MapViewProps } from './map';
import type { PaymentGateway } from './payment';
import type { PushGateway } from './push';
import type { SecureStorage, SqlDatabase } from './storage';

export type * from './dateTimePicker';
export type * from './device';
export type * from './map';
export type * from './payment';
export type * from './push';
export type * from './storage';

/** Everything that differs between a phone, the preview and a test. */
export interface Services {
  apiBaseUrl: string;
  /** Null when no map can be drawn; screens then give the list all the space. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  backgroundTasks: BackgroundTaskService;
  connectivity: ConnectivityService;
  database: SqlDatabase;
  display: DisplayService;
  haptics: HapticsService;
  links: LinkService;
  location: LocationService;
  notifications: NotificationService;
  paymentGateway: PaymentGateway;
  permissions: PermissionService;
  pushGateway: PushGateway;
  screenReader: ScreenReaderService;
  secureStorage: SecureStorage;
  speech: SpeechService;
  /** ISO 639-1 codes, most preferred first. */
  getPreferredLanguages(): string[];
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
}
