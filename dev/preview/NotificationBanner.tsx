import { useEffect, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../src/components/ui';
import { createThemedStyles, radius, shadows, spacing } from '../../src/theme';
import {
  dismissLatestNotification,
  pressLatestNotification,
  useFakeNotificationStore,
} from '../fakes/notifications';

const VISIBLE_DURATION_MS = 8000;

export function NotificationBanner(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notification = useFakeNotificationStore(
    state => state.latestNotification,
  );

  useEffect(() => {
    const timeoutId = setTimeout(
      dismissLatestNotification,
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [notification]);

  if (!notification) {
    return null;
  }

  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${notification.title}`}
      onPress={pressLatestNotification}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <Text variant="caption" color="foregroundMuted">
        Rivelac
      </Text>
      <Text variant="rowTitle">{notification.title}</Text>
      <Text variant="secondary" numberOfLines={2}>
        {notification.body}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.xxs,
    padding: spacing.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.floating,
  },
}));
