import type { View } from 'react-native';
import type { Language } from '../../constants/languages';
import type { Coordinate } from '../../types/geometry';

export type Unsubscribe = () => void;

/** A `blocked` permission can only be granted in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export type PermissionName = 'location' | 'notifications';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface PositionFix extends Coordinate {
  /** The radius that holds the true position with a probability of 68 %. */
  accuracyMeters: number;
  /** When it was measured, in the app's time (store/clock). */
  timeMs: number;
}

export interface LocationService {
  /** Never prompts. Rejects when location is denied, switched off or timed out. */
  getCurrentPosition(): Promise<Coordinate>;
  /**
   * For guidance only. Reports about one fix a second, also at rest, and nothing while location
   * is denied or unavailable. Never prompts: call it in the foreground, and again after a grant.
   * In the background, Android reports fixes only during `NotificationService.showOngoing`.
   */
  watchPosition(listener: (fix: PositionFix) => void): Unsubscribe;
}

export interface SpeechOptions {
  language: Language;
  /** Multiple of the normal speed, from 0.5 to 2. */
  rate: number;
}

export interface SpeechService {
  /**
   * Replaces any speech in progress. Resolves once finished, stopped or
   * interrupted by the system, and rejects when the device has no speech engine.
   */
  speakSentences(sentences: string[], options: SpeechOptions): Promise<void>;
  stopSpeech(): void;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Deep link opened by a press, such as `rivelac://alerts/42`. */
  url: string;
  /** Android lets the user silence each channel. `trips`, the default, is time-sensitive on iOS. */
  channel?: 'trips' | 'alerts';
}

export interface NotificationService {
  /** Replaces the displayed notification with the same id, and leaves a scheduled one. */
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notifications that are on display. */
  dismissAll(): Promise<void>;
  /**
   * The system displays it at `timeMs`, in the app's time, even if the app is closed. Replaces the
   * scheduled notification with the same id. A past `timeMs` displays it at once. iOS keeps 64.
   */
  scheduleNotification(
    notification: LocalNotification,
    timeMs: number,
  ): Promise<void>;
  /** False on Android until the user allows "Alarms & reminders". `schedule` can then be many minutes late. */
  canScheduleExactly(): Promise<boolean>;
  /** After a grant, schedule again. */
  openExactScheduleSettings(): Promise<void>;
  /** Cancels a scheduled notification, and leaves a displayed one. An unknown id is ignored. */
  cancelNotification(id: string): Promise<void>;
  /** The ids that are scheduled and not yet displayed, including those of earlier launches. */
  listScheduledIds(): Promise<string[]>;
  /**
   * Shows or updates the silent notification of Android's foreground service, which keeps position
   * watching and timers running in the background. The service starts once the app is in the
   * foreground with the location permission. Does nothing on iOS.
   */
  showOngoing(content: Omit<LocalNotification, 'id'>): Promise<void>;
  hideOngoing(): Promise<void>;
  /** The URL of the notification whose press launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  onPress(listener: (url: string) => void): Unsubscribe;
}

export interface BackgroundTaskService {
  /** The system runs `task` at most every 15 minutes, possibly with no UI mounted. */
  registerTask(task: () => Promise<void>): void;
}

export interface DisplayService {
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Disabling restores the previous brightness. */
  setFullBrightness(isEnabled: boolean): Promise<void>;
}

/** `alert` is a long vibration that also plays in the background. The others need the foreground. */
export type HapticEffect =
  'selection' | 'impact' | 'success' | 'error' | 'alert';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ScreenReaderService {
  isEnabled: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
  announceMessage(message: string): void;
  focusView(view: View): void;
}

export interface LinkService {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** The deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}
