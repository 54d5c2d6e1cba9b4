import Accessibility from 'lucide-react-native/icons/accessibility';
import Clock from 'lucide-react-native/icons/clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRegion } from '../../../../api/region';
import { Chip } from '../../../../components/ui';
import { MINUTE_MS } from '../../../../constants/time';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import type { TripOptions, TripTime } from '../../types';
import { SPOKEN, VISIBLE } from '../../utils/translate';
import {
  describeModes,
  hasExcludedMode,
  listOfferedModes,
} from '../../utils/tripOptions';
import { describeTripTime } from '../../utils/tripTime';
import type { FormSheetName } from './FormSheet';

export interface OptionChipsProps {
  time: TripTime;
  options: TripOptions;
  onOpenSheet: (name: FormSheetName) => void;
  onChangeStepFree: (stepFree: boolean) => void;
}

export function OptionChips({
  time,
  options,
  onOpenSheet,
  onChangeStepFree,
}: OptionChipsProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const now = useCurrentTime(MINUTE_MS);
  const offeredModes = listOfferedModes(useRegion().data);
  const modesLabel = describeModes(options, offeredModes);
  const isModeExcluded = hasExcludedMode(options, offeredModes);
  const preferenceCount = Object.keys(options.preferences).length;

  return (
    <View style={styles.chips}>
      <Chip
        icon={Clock}
        label={describeTripTime(time, now, VISIBLE)}
        accessibilityLabel={t('time.chipLabel', {
          value: describeTripTime(time, now, SPOKEN),
        })}
        isSelected={time.kind !== 'now'}
        onPress={() => onOpenSheet('time')}
      />
      <Chip
        icon={SlidersHorizontal}
        label={isModeExcluded ? modesLabel : t('options.title')}
        accessibilityLabel={t('options.chipLabel', {
          value: SPOKEN.join([
            modesLabel,
            preferenceCount > 0 &&
              t('options.count', { count: preferenceCount }),
          ]),
        })}
        isSelected={options.hasOwnBike || isModeExcluded || preferenceCount > 0}
        onPress={() => onOpenSheet('options')}
      />
      <Chip
        icon={Accessibility}
        role="switch"
        label={t('common:stepFree')}
        isSelected={options.stepFree}
        onPress={() => onChangeStepFree(!options.stepFree)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
