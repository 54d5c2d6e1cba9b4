import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalWindow } from '../../../components/modals';
import { showToast, ToastHost } from '../../../components/ui';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import type { Endpoint } from '../../../types/geometry';
import { CURRENT_POSITION, toEndpoint } from '../../../utils/endpoints';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { PlaceSearchView } from './PlaceSearch.view';

interface PlaceSearchModalProps {
  title: string;
  hasCurrentPosition?: boolean;
  onSelect: (endpoint: Endpoint) => void;
  onClose: () => void;
}

/** Full-screen place search, open while mounted. */
export function PlaceSearchModal({
  title,
  hasCurrentPosition,
  onSelect,
  onClose,
}: PlaceSearchModalProps): ReactElement {
  const { t } = useTranslation('places');
  const search = usePlaceSearch(place => onSelect(toEndpoint(place)));
  const position = useCurrentPosition();
  const isAvailable = position.status !== 'unavailable';

  const positionSelection = useSingleFlight(async () => {
    if (isAvailable || (await position.request())) {
      onSelect(CURRENT_POSITION);
    } else if (!position.isPermissionBlocked) {
      showToast({ message: t('position.failed'), isError: true });
    }
  });

  return (
    <ModalWindow accessibilityLabel={title} onClose={onClose}>
      <PlaceSearchView
        key={title}
        {...search}
        title={title}
        currentPosition={
          hasCurrentPosition
            ? { isAvailable, onSelect: positionSelection.run }
            : undefined
        }
        onClose={onClose}
      />
      <ToastHost />
    </ModalWindow>
  );
}
