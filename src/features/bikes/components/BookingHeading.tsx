import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenTitle } from '../../../components/layout';
import { Text } from '../../../components/ui';
import {
  formatDuration,
  formatSpokenDuration,
} from '../../../utils/quantityFormat';
import { joinDetails, joinPhrases } from '../../../utils/textJoin';

interface BookingHeadingProps {
  title: string;
  stationName: string;
  walkMin: number | undefined;
}

export function BookingHeading({
  title,
  stationName,
  walkMin,
}: BookingHeadingProps): ReactElement {
  const { t } = useTranslation('bikes');
  const hasWalk = walkMin !== undefined;

  return (
    <View>
      {/* A new key moves the screen reader's focus to each new title. */}
      <ScreenTitle
        key={title}
        title={title}
        variant="sheetTitle"
        align="center"
      />
      <Text
        accessibilityLabel={joinPhrases([
          stationName,
          hasWalk && t('walk', { duration: formatSpokenDuration(walkMin) }),
        ])}
        variant="secondary"
        color="foregroundMuted"
        align="center"
      >
        {joinDetails([
          stationName,
          hasWalk && t('walk', { duration: formatDuration(walkMin) }),
        ])}
      </Text>
    </View>
  );
}
