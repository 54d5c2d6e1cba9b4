import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing, type DiscTone } from '../../theme';
import { WaveDisc } from '../illustrations/WaveDisc';
import { Button, type Action } from './Button';
import { Entrance } from './Entrance';
import { Text } from './Text';

const SHORT_WINDOW_HEIGHT = 700;

interface StateMessageProps {
  icon: LucideIcon;
  /** Colours the illustration of an outcome, such as a refused payment. */
  tone?: DiscTone;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
  /** Uses a smaller illustration, for a sheet. */
  isCompact?: boolean;
}

/** An empty, error, offline or permission state: what happened and the next step. */
export function StateMessage({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
}: StateMessageProps): ReactElement {
  const { height } = useWindowDimensions();
  // At large text the illustration would push the action off-screen.
  const hasIllustration = !useIsLargeText();

  useAnnouncement(title);

  return (
    <Entrance style={[styles.state, !isCompact && styles.centered]}>
      {hasIllustration && (
        <WaveDisc
          icon={icon}
          tone={tone}
          isCompact={isCompact || height < SHORT_WINDOW_HEIGHT}
        />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle" align="center">
          {title}
        </Text>
        <Text color="foregroundSecondary" align="center">
          {message}
        </Text>
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </View>
      )}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: 20,
    padding: spacing.xl,
  },
  centered: { flexGrow: 1, justifyContent: 'center' },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch' },
});
