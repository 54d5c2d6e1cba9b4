import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Card, Icon, IconText, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { buildAlertLabel, formatAlertPeriod } from '../utils/alertText';
import { AlertBadges } from './AlertBadges';

const BODY_LINE_COUNT = 3;

interface AlertCardProps {
  alert: Schemas['Alert'];
  now: Date;
  onPress: () => void;
}

export function AlertCard({
  alert,
  now,
  onPress,
}: AlertCardProps): ReactElement {
  const summary = alert.body.replace(/\s+/g, ' ');

  return (
    <Card
      accessibilityLabel={buildAlertLabel(alert, now)}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.header}>
        <AlertBadges alert={alert} />
        <Icon icon={ChevronRight} color="foregroundMuted" size={18} />
      </View>
      <View style={styles.texts}>
        <Text variant="rowTitle">{alert.title}</Text>
        {summary !== '' && summary !== alert.title && (
          <Text
            variant="label"
            weight="regular"
            color="foregroundSecondary"
            numberOfLines={BODY_LINE_COUNT}
          >
            {summary}
          </Text>
        )}
      </View>
      <IconText icon={Clock} text={formatAlertPeriod(alert, now)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: { gap: spacing.xs },
});
