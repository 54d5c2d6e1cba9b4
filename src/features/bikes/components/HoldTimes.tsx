import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LabelledGroup, Text } from '../../../components/ui';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { formatClockTime, type Instant } from '../../../utils/dateFormat';

interface HoldTimesProps {
  startAt: Instant;
  holdUntil: Instant;
}

export function HoldTimes({
  startAt,
  holdUntil,
}: HoldTimesProps): ReactElement {
  const { t } = useTranslation('bikes');
  const styles = useStyles();
  const times = [
    { title: t('times.start'), clockTime: formatClockTime(startAt) },
    { title: t('times.holdUntil'), clockTime: formatClockTime(holdUntil) },
  ];

  return (
    <View style={styles.panel}>
      {times.map(({ title, clockTime }) => (
        <LabelledGroup
          key={title}
          accessibilityLabel={`${title} ${clockTime}`}
          style={styles.time}
        >
          <Text variant="secondary" color="foregroundMuted" align="center">
            {title}
          </Text>
          <Text variant="rowTitle" isTabular>
            {clockTime}
          </Text>
        </LabelledGroup>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    padding: 10,
    gap: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.screenBackground,
  },
  time: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
}));
