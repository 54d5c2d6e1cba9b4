import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { LineBadge } from '../../../components/transit';
import { Badge } from '../../../components/ui';
import { MAX_CARD_LINE_COUNT } from '../utils/alertText';
import { SEVERITY_APPEARANCES } from '../utils/severityAppearances';

/** The first lines of `alert`, then its effect in the colour of its severity. */
export function AlertBadges({
  alert,
}: {
  alert: Schemas['Alert'];
}): ReactElement {
  const { t } = useTranslation('alerts');
  const { icon, tone } = SEVERITY_APPEARANCES[alert.severity];
  const hiddenLineCount = alert.lines.length - MAX_CARD_LINE_COUNT;

  return (
    <View style={styles.badges}>
      {alert.lines.slice(0, MAX_CARD_LINE_COUNT).map(line => (
        <LineBadge key={line.id} line={line} />
      ))}
      {hiddenLineCount > 0 && <Badge label={`+${hiddenLineCount}`} />}
      <Badge label={t(`effects.${alert.effect}`)} icon={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});
