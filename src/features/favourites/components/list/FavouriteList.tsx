import type { ComponentProps, ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { PullToRefresh } from '../../../../components/layout';
import { CardList } from '../../../../components/layout/CardList';
import { ListCard, SectionHeader } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { AlertSummaryCard } from '../../../alerts';
import type { LiveStopCard } from '../../../stops';
import { describeFavourite } from '../../utils/favouriteText';
import { LineSection, type LineSectionProps } from './LineSection';
import { TripSections, type TripSectionsProps } from './TripSections';
import { UnavailableRow } from './UnavailableRow';

export interface FavouriteListProps
  extends LineSectionProps, TripSectionsProps {
  /** The alerts on the favourite lines. Undefined until loaded. */
  alerts: Schemas['Alert'][] | undefined;
  isAlertFeedUnavailable: boolean;
  banner: ReactElement;
  StopCard: ComponentType<ComponentProps<typeof LiveStopCard>>;
  onOpenAlerts: () => void;
  onOpenStop: (stopId: string) => void;
  onRefresh: () => Promise<unknown>;
}

/** The stops are the virtualised items, so only those near the viewport poll their departures. */
export function FavouriteList({
  favourites,
  alerts,
  isAlertFeedUnavailable,
  banner,
  StopCard,
  onOpenAlerts,
  onOpenStop,
  onPlanTrip,
  onEditSchedule,
  onAddPlace,
  onDelete,
  onRefresh,
  ...lineSectionProps
}: FavouriteListProps): ReactElement {
  const { t } = useTranslation('favourites');
  const lines = favourites.filter(favourite => favourite.kind === 'line');
  const stops = favourites.filter(favourite => favourite.kind === 'stop');

  function renderStop(favourite: Schemas['StopFavourite']): ReactElement {
    const { stop, label } = favourite;

    return stop ? (
      <StopCard
        stop={stop}
        title={label}
        subtitle={describeFavourite(favourite)}
        onPress={() => onOpenStop(stop.id)}
      />
    ) : (
      <ListCard>
        <UnavailableRow favourite={favourite} onDelete={onDelete} />
      </ListCard>
    );
  }

  return (
    <CardList
      data={stops}
      keyExtractor={favourite => favourite.id}
      renderItem={({ item }) => renderStop(item)}
      ListHeaderComponent={
        <View
          style={[
            styles.sections,
            stops.length > 0 && styles.sectionsAboveStops,
          ]}
        >
          {banner}
          {lines.length > 0 && (
            <>
              <AlertSummaryCard
                alerts={alerts}
                isFeedUnavailable={isAlertFeedUnavailable}
                onPress={onOpenAlerts}
              />
              <LineSection
                {...lineSectionProps}
                favourites={lines}
                onDelete={onDelete}
              />
            </>
          )}
          {stops.length > 0 && <SectionHeader title={t('sections.stop')} />}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.sections, styles.footer]}>
          <TripSections
            favourites={favourites}
            onPlanTrip={onPlanTrip}
            onEditSchedule={onEditSchedule}
            onAddPlace={onAddPlace}
          />
        </View>
      }
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  sections: { gap: spacing.sm },
  sectionsAboveStops: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
});
