import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Banner } from '../../../components/ui';
import { SEVERITY_APPEARANCES } from '../utils/severityAppearances';

export interface LegAlertActions {
  onOpenAlert: (alertId: string) => void;
  onOpenLineAlerts: (line: Schemas['Line']) => void;
}

interface LegAlertBannersProps extends LegAlertActions {
  legs: Schemas['Leg'][];
}

/** Each alert that `legs` carry, once, then a link for each leg that has more. */
export function LegAlertBanners({
  legs,
  onOpenAlert,
  onOpenLineAlerts,
}: LegAlertBannersProps): ReactElement {
  const { t } = useTranslation('alerts');
  const alertsById = new Map(
    legs.flatMap(leg => leg.alerts).map(alert => [alert.id, alert]),
  );

  return (
    <>
      {[...alertsById.values()].map(({ id, title, severity }) => (
        <Banner
          key={id}
          variant={SEVERITY_APPEARANCES[severity].bannerVariant}
          message={title}
          onPress={() => onOpenAlert(id)}
        />
      ))}
      {legs.map(({ line, otherAlertCount }, legIndex) =>
        line && otherAlertCount ? (
          <Banner
            key={legIndex}
            variant="info"
            message={t('otherLineAlerts', {
              count: otherAlertCount,
              name: line.shortName,
            })}
            onPress={() => onOpenLineAlerts(line)}
          />
        ) : null,
      )}
    </>
  );
}
