import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LabelledGroup, Text } from '../../../components/ui';
import { SECOND_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { moment } from '../../../i18n/moment';
import { formatLongDate } from '../../../utils/dateFormat';

/** Its label is constant, so that a screen reader does not speak every second. */
export function RunningClock(): ReactElement {
  const { t } = useTranslation('tickets');
  const isLargeText = useIsLargeText();
  const now = useCurrentTime(SECOND_MS);

  return (
    <LabelledGroup accessibilityLabel={t('active.clock')}>
      <Text
        variant="screenTitle"
        color="onFill"
        align="center"
        isTabular
        style={!isLargeText && styles.enlargedTime}
      >
        {moment(now).format('HH:mm:ss')}
      </Text>
      <Text variant="label" weight="medium" color="onFill" align="center">
        {formatLongDate(now)}
      </Text>
    </LabelledGroup>
  );
}

const styles = StyleSheet.create({
  // With large text this size would wrap, and push the code off the screen.
  enlargedTime: { fontSize: 50, lineHeight: 58 },
});
