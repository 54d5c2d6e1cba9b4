import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';
import type { Coordinate } from '../types/geometry';
import type { CurrentPosition } from './useCurrentPosition';

/** The handler of a locate button. A blocked permission opens the settings, and needs no message. */
export function useLocateAction(
  { request, isPermissionBlocked }: CurrentPosition,
  onLocate: (coordinate: Coordinate) => void,
): () => Promise<void> {
  const { t } = useTranslation('nearby');

  return async () => {
    const coordinate = await request();

    if (coordinate) {
      onLocate(coordinate);
    } else if (!isPermissionBlocked) {
      showToast({ message: t('location.failed'), isError: true });
    }
  };
}
