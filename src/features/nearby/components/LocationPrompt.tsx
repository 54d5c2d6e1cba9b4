import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import { StateMessage } from '../../../components/ui';
import { HeldBookingCard } from '../../bikes';

interface LocationPromptProps {
  isPermissionBlocked: boolean;
  onSearch: () => void;
  onLocate: () => void;
}

/** Replaces the map when location is denied, switched off or timed out. */
export function LocationPrompt({
  isPermissionBlocked,
  onSearch,
  onLocate,
}: LocationPromptProps): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);

  return (
    <Screen title={t('common:tabs.nearby')}>
      <HeldBookingCard />
      <StateMessage
        icon={MapPinOff}
        title={t('location.promptTitle')}
        message={t('location.promptMessage')}
        action={{ icon: Search, label: t('search'), onPress: onSearch }}
        secondaryAction={{
          icon: LocateFixed,
          label: t(
            isPermissionBlocked ? 'location.openSettings' : 'location.use',
          ),
          onPress: onLocate,
        }}
      />
    </Screen>
  );
}
