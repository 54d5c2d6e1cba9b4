import BellOff from 'lucide-react-native/icons/bell-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type Action } from '../../../components/ui';
import type { PermissionName } from '../../../services';
import { StaleDataBanner } from '../../stops';
import type { GuidanceSnapshot } from '../types';
import { describeMissedDeadline } from '../utils/statusText';

export interface NoticesProps {
  snapshot: GuidanceSnapshot;
  deniedPermissions: PermissionName[];
  onRequestPermission: (name: PermissionName) => void;
}

/** What guidance does not know or cannot do at the moment. */
export function Notices({
  snapshot,
  deniedPermissions,
  onRequestPermission,
}: NoticesProps): ReactElement {
  const { t } = useTranslation(['guidance', 'planner']);
  const { trip, refreshError, isPositionMissing } = snapshot;
  const isLocationDenied = deniedPermissions.includes('location');
  const missedDeadline = describeMissedDeadline(snapshot);

  function buildAllowAction(name: PermissionName): Action {
    return {
      label: t('notices.allow'),
      accessibilityLabel: t(
        name === 'location'
          ? 'notices.allowLocation'
          : 'notices.allowNotifications',
      ),
      onPress: () => onRequestPermission(name),
    };
  }

  return (
    <>
      {missedDeadline && <Banner variant="warning" message={missedDeadline} />}
      {(isPositionMissing || isLocationDenied) && (
        <Banner
          variant="info"
          icon={LocateOff}
          message={t('notices.noPosition')}
          action={isLocationDenied ? buildAllowAction('location') : undefined}
        />
      )}
      {deniedPermissions.includes('notifications') && (
        <Banner
          variant="warning"
          icon={BellOff}
          message={t('notices.notificationsOff')}
          detail={t('notices.notificationsOffDetail')}
          action={buildAllowAction('notifications')}
        />
      )}
      <StaleDataBanner error={refreshError} updatedAtMs={trip.updatedAtMs} />
      {trip.itinerary.isRealtimeUnavailable && !refreshError && (
        <Banner variant="warning" message={t('planner:realtime.unavailable')} />
      )}
    </>
  );
}
