import LocateOff from 'lucide-react-native/icons/locate-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LakeScene } from '../../../components/illustrations/LakeScene';
import { ScreenTitle } from '../../../components/layout';
import { Banner, Button, Card } from '../../../components/ui';
import {
  EndpointFields,
  type EndpointFieldsProps,
} from '../components/form/EndpointFields';
import {
  OptionChips,
  type OptionChipsProps,
} from '../components/form/OptionChips';
import {
  PlannerIntro,
  type PlannerIntroProps,
} from '../components/home/PlannerIntro';
import { RecentSearches } from '../components/home/RecentSearches';
import type { Journey, OpenedTrip, ViewedTrip } from '../types';
import { useStyles } from './PlanScreen.styles';

interface PlanViewProps
  extends
    EndpointFieldsProps,
    OptionChipsProps,
    Omit<PlannerIntroProps, 'onOpenOptions'> {
  hasLocation: boolean;
  recentSearches: Journey[];
  viewedTrips: ViewedTrip[];
  /** A user with favourites needs no introduction. */
  hasFavourites: boolean;
  onOpenTrip: (trip: OpenedTrip) => void;
  onSubmit: (journey: Journey) => void;
  onRequestLocation: () => void;
  onClearRecentSearches: () => void;
  /** The cards between the form and the recent searches. */
  children?: ReactNode;
}

export function PlanView({
  origin,
  destination,
  time,
  options,
  hasLocation,
  recentSearches,
  viewedTrips,
  hasFavourites,
  onOpenTrip,
  onEditEndpoint,
  onSwap,
  onOpenSheet,
  onChangeStepFree,
  onSubmit,
  onRequestLocation,
  onClearRecentSearches,
  onOpenNearby,
  onOpenTickets,
  children,
}: PlanViewProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const hasHistory = recentSearches.length > 0 || viewedTrips.length > 0;

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView>
        <View style={styles.overscrollBackground} />
        <LakeScene style={[styles.scene, fontScale > 1 && styles.tallScene]}>
          <ScreenTitle title={t('title')} color="onFill" />
        </LakeScene>
        <View style={styles.content}>
          <Card hasPadding={false} style={styles.form}>
            <EndpointFields
              origin={origin}
              destination={destination}
              onEditEndpoint={onEditEndpoint}
              onSwap={onSwap}
            />
            <OptionChips
              time={time}
              options={options}
              onOpenSheet={onOpenSheet}
              onChangeStepFree={onChangeStepFree}
            />
            {origin && destination && (
              <Button
                label={t('form.submit')}
                icon={Search}
                onPress={() => onSubmit({ origin, destination })}
                style={styles.submitButton}
              />
            )}
          </Card>
          {!hasLocation && !origin && (
            <Banner
              variant="info"
              icon={LocateOff}
              message={t('location.title')}
              detail={t('location.message')}
              onPress={onRequestLocation}
            />
          )}
          {children}
          {hasHistory && (
            <RecentSearches
              searches={recentSearches}
              viewedTrips={viewedTrips}
              onOpenTrip={onOpenTrip}
              onSelect={onSubmit}
              onClear={onClearRecentSearches}
            />
          )}
          {!hasHistory && !hasFavourites && (
            <PlannerIntro
              onOpenOptions={() => onOpenSheet('options')}
              onOpenNearby={onOpenNearby}
              onOpenTickets={onOpenTickets}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}
