import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import Search from 'lucide-react-native/icons/search';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenTitle } from '../../../../components/layout';
import {
  Chip,
  IconButton,
  IconText,
  LinkButton,
} from '../../../../components/ui';
import { useSpeech } from '../../../../hooks/useSpeech';
import { getCurrentTime } from '../../../../store/clock';
import { sizes, spacing } from '../../../../theme';
import {
  formatDistance,
  formatSpokenDistance,
} from '../../../../utils/quantityFormat';
import type { AreaSearch } from '../../hooks/useAreaSearch';
import type { NearbyResults } from '../../hooks/useNearbyResults';
import {
  buildNearbySpeech,
  describePartialRadius,
} from '../../utils/nearbyLabels';
import { DEFAULT_RADIUS_METERS, getWiderRadius } from '../../utils/searchArea';

interface ListHeaderProps {
  search: AreaSearch;
  results: NearbyResults;
  onSearch: () => void;
}

export function ListHeader({
  search,
  results,
  onSearch,
}: ListHeaderProps): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  const { radiusMeters, searchedPlace, setRadiusMeters, centerOnPosition } =
    search;
  const nextRadiusMeters =
    getWiderRadius(radiusMeters) ?? DEFAULT_RADIUS_METERS;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <ScreenTitle title={t('common:tabs.nearby')} variant="sheetTitle" />
        <View style={styles.actions}>
          <SpeechButton results={results} />
          <IconButton
            icon={Search}
            iconSize={sizes.icon}
            color="foregroundSecondary"
            accessibilityLabel={t('search')}
            onPress={onSearch}
          />
          <View style={styles.radius}>
            <Chip
              icon={Radar}
              label={t('radius.label', {
                distance: formatDistance(radiusMeters),
              })}
              accessibilityLabel={t('radius.spokenLabel', {
                distance: formatSpokenDistance(radiusMeters),
                nextDistance: formatSpokenDistance(nextRadiusMeters),
              })}
              onPress={() => setRadiusMeters(nextRadiusMeters)}
            />
          </View>
        </View>
      </View>
      {searchedPlace && (
        <View style={[styles.row, styles.placeRow]}>
          <IconText
            icon={MapPin}
            color="foregroundSecondary"
            text={t('around', { place: searchedPlace.name })}
          />
          <LinkButton
            icon={LocateFixed}
            label={t('location.use')}
            onPress={centerOnPosition}
          />
        </View>
      )}
    </View>
  );
}

function SpeechButton({
  results: { items, partialRadiusMeters },
}: {
  results: NearbyResults;
}): ReactElement {
  const { t } = useTranslation('nearby');
  const { isSpeaking, speak, stop } = useSpeech();

  function speakResults(): void {
    const sentences = buildNearbySpeech(items, getCurrentTime());

    if (partialRadiusMeters !== null) {
      sentences.push(
        describePartialRadius(partialRadiusMeters, formatSpokenDistance),
      );
    }
    speak(sentences);
  }

  return (
    <IconButton
      icon={isSpeaking ? CircleStop : Volume2}
      iconSize={sizes.icon}
      color={isSpeaking ? 'accent' : 'foregroundSecondary'}
      accessibilityLabel={t(isSpeaking ? 'stopSpeaking' : 'speakNearby')}
      isDisabled={items.length === 0 && !isSpeaking}
      onPress={isSpeaking ? stop : speakResults}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
    paddingBottom: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  placeRow: { marginVertical: -spacing.xs },
  actions: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  radius: { flexShrink: 1, marginLeft: spacing.xs },
});
