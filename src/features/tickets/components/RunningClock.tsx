import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LabelledGroup, Text } from '../../../components/ui';
import { SECOND_MS } from '../../../constants/time';
import { moment } from '../../../i18n/moment';
import { formatLongDate } from '../../../utils/dateFormat';
import { useTicketTimeMs } from '../hooks/useTicketTime';

/** The largest scale at which the time fits one line of a 360 pt screen. */
const MAX_FONT_SCALE = 1.3;

/** Its label is constant, so that a screen reader does not speak every second. */
export function RunningClock(): ReactElement {
  const { t } = useTranslation('tickets');
  const nowMs = useTicketTimeMs(SECOND_MS);

  return (
    <LabelledGroup accessibilityLabel={t('active.clock')}>
      <Text
        weight="bold"
        color="onFill"
        align="center"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.time}
      >
        {moment(nowMs).format('HH:mm:ss')}
      </Text>
      <Text variant="label" weight="medium" color="onFill" align="center">
        {formatLongDate(nowMs)}
      </Text>
    </LabelledGroup>
  );
}

const styles = StyleSheet.create({
  time: { fontSize: 50, lineHeight: 58 },
});
