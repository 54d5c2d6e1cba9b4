import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { HapticEffect, HapticsService } from '../interfaces';

/** Three pulses, in ms. Android alternates pauses and pulses; iOS takes the pauses before its fixed pulse. */
const ALERT_PATTERNS = {
  android: [0, 500, 250, 500, 250, 500],
  ios: [0, 750, 750],
};

const EFFECT_PLAYERS: Record<HapticEffect, () => void> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  alert: () =>
    Vibration.vibrate(
      ALERT_PATTERNS[Platform.OS === 'ios' ? 'ios' : 'android'],
    ),
};

export const haptics: HapticsService = {
  playEffect: effect => EFFECT_PLAYERS[effect](),
};
