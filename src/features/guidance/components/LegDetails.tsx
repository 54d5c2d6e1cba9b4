import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui';
import { LegAlertBanners, type LegAlertActions } from '../../alerts';
import { LegAction, SegmentBar } from '../../planner';
import type { GuidanceSnapshot } from '../types';
import { findNextVehicleLegIndex } from '../utils/legProgress';
import { BoardingCard } from './BoardingCard';
import { StepList } from './StepList';
import { StopList } from './StopList';

export interface LegDetailsProps extends LegAlertActions {
  snapshot: GuidanceSnapshot;
  followingTimesMs: number[];
  onBookBike: (stationId: string) => void;
}

/** The rest of the current leg and the next vehicle, the more pressing one first. */
export function LegDetails({
  snapshot,
  followingTimesMs,
  onBookBike,
  onOpenAlert,
  onOpenLineAlerts,
}: LegDetailsProps): ReactElement {
  const { t } = useTranslation('guidance');
  const { legs, status } = snapshot;
  const { phase, legIndex } = status;
  const leg = legs[legIndex];
  const remainingLegs = legs.slice(legIndex);
  const vehicleLegIndex = findNextVehicleLegIndex(snapshot);

  const boardingCard = vehicleLegIndex !== null && (
    <BoardingCard
      snapshot={snapshot}
      legIndex={vehicleLegIndex}
      followingTimesMs={followingTimesMs}
      onBookBike={onBookBike}
    />
  );

  return (
    <>
      {phase.type === 'onBoard' ? (
        <>
          <StopList snapshot={snapshot} phase={phase} />
          {boardingCard && (
            <Text variant="label" color="foregroundSecondary" role="heading">
              {t('boarding.next')}
            </Text>
          )}
          {boardingCard}
        </>
      ) : (
        <>
          <SegmentBar legs={remainingLegs} />
          {boardingCard}
          {phase.type !== 'waiting' && <StepList snapshot={snapshot} />}
          {leg.mode === 'carshare' && (
            <LegAction leg={leg} onBookBike={onBookBike} />
          )}
        </>
      )}
      <LegAlertBanners
        legs={remainingLegs}
        onOpenAlert={onOpenAlert}
        onOpenLineAlerts={onOpenLineAlerts}
      />
    </>
  );
}
