import Accessibility from 'lucide-react-native/icons/accessibility';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { IconText, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

interface StopSubtitleProps {
  stop: Schemas['Stop'];
  text?: string | null;
}

/** `text`, then whether the stop is step-free when that is known. */
export function StopSubtitle({ stop, text }: StopSubtitleProps): ReactElement {
  const { t } = useTranslation('stops');
  const { wheelchairBoarding } = stop;

  return (
    <View style={styles.subtitle}>
      {text ? (
        <Text variant="secondary" color="foregroundMuted">
          {text}
        </Text>
      ) : null}
      {wheelchairBoarding !== 'unknown' && (
        <IconText
          icon={wheelchairBoarding === 'yes' ? Accessibility : Ban}
          text={t(`wheelchairBoarding.${wheelchairBoarding}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
