import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { Icon, LabelledGroup, Text } from '../../../../components/ui';
import { radius, spacing, tones, useTheme, type Tone } from '../../../../theme';
import { HeldBookingCard, useHeldStationId } from '../../../bikes';

export function BikeAvailability({
  station,
}: {
  station: Schemas['Poi'];
}): ReactElement {
  const { t } = useTranslation('nearby');
  const bikeCount = station.bikesAvailable ?? 0;
  const dockCount = station.docksAvailable;
  const hasOwnHold = useHeldStationId() === station.id;

  return (
    <>
      {hasOwnHold && <HeldBookingCard />}
      <View style={styles.tiles}>
        <CountTile
          icon={Bike}
          tone={bikeCount > 0 || hasOwnHold ? 'success' : 'warning'}
          count={bikeCount}
          unit={t(hasOwnHold ? 'poi.otherBikeUnit' : 'poi.availableBikeUnit', {
            count: bikeCount,
          })}
        />
        {dockCount !== null && (
          <CountTile
            icon={SquareParking}
            tone="neutral"
            count={dockCount}
            unit={t('poi.dockUnit', { count: dockCount })}
          />
        )}
      </View>
    </>
  );
}

interface CountTileProps {
  icon: LucideIcon;
  tone: Tone;
  count: number;
  unit: string;
}

function CountTile({ icon, tone, count, unit }: CountTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <LabelledGroup
      accessibilityLabel={`${count} ${unit}`}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <View style={styles.count}>
        <Text variant="display" color={foreground} isTabular>
          {count}
        </Text>
        <Icon icon={icon} color={foreground} size={24} />
      </View>
      <Text variant="label" color={foreground}>
        {unit}
      </Text>
    </LabelledGroup>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
