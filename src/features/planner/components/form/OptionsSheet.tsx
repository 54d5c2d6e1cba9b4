import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { ModalSheet } from '../../../../components/modals';
import { Button, ListCard, SwitchRow } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import type { TripOptions, VehicleMode } from '../../types';
import {
  isModeEnabled,
  listOfferedModes,
  setModeEnabled,
} from '../../utils/tripOptions';
import { PREFERENCE_NAMES } from '../../utils/tripPreferences';
import { ModeTile } from './ModeTile';
import { PreferenceChips } from './PreferenceChips';

interface OptionsSheetProps {
  initialOptions: TripOptions;
  region: Schemas['Region'] | undefined;
  /** Also called on close, because Done can be off screen. */
  onApply: (options: TripOptions) => void;
}

export function OptionsSheet({
  initialOptions,
  region,
  onApply,
}: OptionsSheetProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const [options, setOptions] = useState(initialOptions);

  function getModeNote(mode: VehicleMode): string | undefined {
    if (region?.modes[mode] === 'unavailable') {
      return t('modes.unavailable');
    }

    const isOffByDefault =
      options.modeChoices[mode] === undefined && !isModeEnabled(mode, options);
    return isOffByDefault ? t('modes.offWithStepFree') : undefined;
  }

  return (
    <ModalSheet title={t('options.title')} onClose={() => onApply(options)}>
      <View style={styles.grid}>
        {listOfferedModes(region).map(mode => (
          <ModeTile
            key={mode}
            mode={mode}
            note={getModeNote(mode)}
            isChecked={isModeEnabled(mode, options)}
            onChange={isEnabled =>
              setOptions({
                ...options,
                ...setModeEnabled(options, mode, isEnabled),
              })
            }
          />
        ))}
      </View>
      <ListCard>
        <SwitchRow
          icon={KeyRound}
          title={t('modes.ownBike')}
          subtitle={t('modes.ownBikeHint')}
          value={options.hasOwnBike}
          onValueChange={hasOwnBike => setOptions({ ...options, hasOwnBike })}
        />
      </ListCard>
      {PREFERENCE_NAMES.map(name => (
        <PreferenceChips
          key={name}
          name={name}
          options={options}
          onChange={preferences => setOptions({ ...options, preferences })}
        />
      ))}
      <View style={styles.grid}>
        <Button
          label={t('modes.reset')}
          variant="text"
          onPress={() =>
            setOptions({
              ...options,
              modeChoices: {},
              hasOwnBike: false,
              preferences: {},
            })
          }
          style={styles.resetButton}
        />
        <Button
          label={t('common:actions.done')}
          onPress={() => onApply(options)}
          style={styles.applyButton}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  resetButton: { flexGrow: 1 },
  applyButton: { flexGrow: 4 },
});
