import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  SectionHeader,
  Switch,
} from '../../../../components/ui';
import type { Favourite, NotificationProblem } from '../../types';
import { getSpokenName } from '../../utils/favouriteText';
import { FavouriteIcon } from '../FavouriteIcon';
import { NotificationProblemBanner } from '../NotificationProblemBanner';
import { UnavailableRow } from './UnavailableRow';

export interface LineSectionProps {
  favourites: Favourite[];
  notificationProblem: NotificationProblem | null;
  onResolveNotificationProblem: () => void;
  onOpenLine: (lineId: string) => void;
  onAlertChange: (favourite: Favourite, alertOn: boolean) => void;
  onDelete: (favourite: Favourite) => void;
}

export function LineSection({
  favourites,
  notificationProblem,
  onResolveNotificationProblem,
  onOpenLine,
  onAlertChange,
  onDelete,
}: LineSectionProps): ReactElement {
  const { t } = useTranslation(['favourites', 'lines']);
  const hasSubscription = favourites.some(
    ({ alertOn, isAvailable }) => alertOn && isAvailable,
  );

  return (
    <>
      <SectionHeader title={t('sections.line')} />
      <ListCard>
        {favourites.map(favourite =>
          favourite.kind === 'line' && favourite.isAvailable ? (
            <ListRow
              key={favourite.id}
              leading={<FavouriteIcon favourite={favourite} />}
              title={favourite.label}
              subtitle={t(
                favourite.alertOn ? 'lineAlerts.on' : 'lineAlerts.off',
              )}
              accessibilityLabel={t('lines:open', {
                name: getSpokenName(favourite),
              })}
              accessory={
                <Switch
                  accessibilityLabel={t('lineAlerts.label', {
                    name: getSpokenName(favourite),
                  })}
                  value={favourite.alertOn}
                  onValueChange={alertOn => onAlertChange(favourite, alertOn)}
                />
              }
              onPress={() => onOpenLine(favourite.refId)}
            />
          ) : (
            <UnavailableRow
              key={favourite.id}
              favourite={favourite}
              onDelete={onDelete}
            />
          ),
        )}
      </ListCard>
      {hasSubscription && notificationProblem && (
        <NotificationProblemBanner
          problem={notificationProblem}
          onResolve={onResolveNotificationProblem}
        />
      )}
    </>
  );
}
