import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Text } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { joinPhrases } from '../../../../utils/textJoin';
import type { TripOptions, TripPreferences } from '../../types';
import { SPOKEN, VISIBLE } from '../../utils/translate';
import {
  listPreferenceChoices,
  setPreference,
  type PreferenceName,
} from '../../utils/tripPreferences';

interface PreferenceChipsProps {
  name: PreferenceName;
  options: TripOptions;
  onChange: (preferences: TripPreferences) => void;
}

export function PreferenceChips({
  name,
  options: { preferences, stepFree },
  onChange,
}: PreferenceChipsProps): ReactElement {
  const { t } = useTranslation('planner');
  const title = t(`options.titles.${name}`);
  const spokenChoices = listPreferenceChoices(name, stepFree, SPOKEN);

  return (
    <View>
      <Text role="heading" variant="rowTitle" style={styles.title}>
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {listPreferenceChoices(name, stepFree, VISIBLE).map(
          ({ value, label }, index) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              accessibilityLabel={joinPhrases([
                title,
                spokenChoices[index].label,
              ])}
              isSelected={value === preferences[name]}
              onPress={() => onChange(setPreference(preferences, name, value))}
            />
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: spacing.xs, marginBottom: spacing.xxs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
