import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { LabelledGroup, ScalePressable } from '../../../../components/ui';
import type { Leg } from '../../types';

interface LegLinkProps {
  leg: Leg;
  accessibilityLabel: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the trip of a transit leg. For any other leg it is static. */
export function LegLink({ leg, ...groupProps }: LegLinkProps): ReactElement {
  const { t } = useTranslation('lines');
  const navigation = useNavigation();
  const { line, trip, from } = leg;

  if (!line || !trip) {
    return <LabelledGroup {...groupProps} />;
  }

  const selectedTrip = {
    id: trip.id,
    serviceDate: trip.serviceDate,
    stop: { lat: from.lat, lon: from.lon },
    scheduledAtMs: Date.parse(trip.scheduledStartAt),
  };
  const isZoneLeg = trip.headsign === '';

  return (
    <ScalePressable
      {...groupProps}
      accessibilityHint={t('tripHint')}
      onPress={() =>
        navigation.navigate('Line', {
          lineId: line.id,
          trip: isZoneLeg ? undefined : selectedTrip,
        })
      }
    />
  );
}
