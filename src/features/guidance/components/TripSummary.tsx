import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  IconButton,
  LabelledGroup,
  Text,
} from '../../../components/ui';
import { createThemedStyles, spacing } from '../../../theme';
import { joinSentences } from '../../../utils/textJoin';
import { SPOKEN, VISIBLE } from '../../planner';
import type { GuidanceSnapshot } from '../types';
import { describeArrival, describeRemainder } from '../utils/statusText';

export interface TripSummaryProps {
  snapshot: GuidanceSnapshot;
  isSpeechEnabled: boolean;
  onSpeechChange: (isEnabled: boolean) => void;
  onEnd: () => void;
}

/** The arrival time, with the controls of the whole trip. */
export function TripSummary({
  snapshot,
  isSpeechEnabled,
  onSpeechChange,
  onEnd,
}: TripSummaryProps): ReactElement {
  const { t } = useTranslation('guidance');
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <LabelledGroup
        accessibilityLabel={joinSentences([
          describeArrival(snapshot, 'arrival.spoken'),
          describeRemainder(snapshot, SPOKEN),
        ])}
        style={styles.texts}
      >
        <Text variant="sheetTitle" isTabular maxFontSizeMultiplier={1.5}>
          {describeArrival(snapshot)}
        </Text>
        <Text variant="secondary" color="foregroundMuted">
          {describeRemainder(snapshot, VISIBLE)}
        </Text>
      </LabelledGroup>
      <View style={styles.controls}>
        <IconButton
          icon={isSpeechEnabled ? Volume2 : VolumeX}
          variant={isSpeechEnabled ? 'tinted' : 'neutral'}
          accessibilityLabel={t(
            isSpeechEnabled ? 'speech.disable' : 'speech.enable',
          )}
          onPress={() => onSpeechChange(!isSpeechEnabled)}
        />
        <Button
          isCompact
          variant="text"
          label={t('end.action')}
          accessibilityLabel={t('end.confirm')}
          style={styles.endButton}
          onPress={onEnd}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexGrow: 1, flexBasis: '55%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  endButton: { borderWidth: 1, borderColor: colors.divider },
}));
