import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Endpoint } from '../../../../types/geometry';
import { PlaceSearchModal } from '../../../places';
import type { EndpointField } from '../../types';

interface EndpointSearchModalProps {
  field: EndpointField;
  onSelect: (endpoint: Endpoint) => void;
  onClose: () => void;
}

export function EndpointSearchModal({
  field,
  onSelect,
  onClose,
}: EndpointSearchModalProps): ReactElement {
  const { t } = useTranslation('planner');

  return (
    <PlaceSearchModal
      title={t(`form.searchTitles.${field}`)}
      hasCurrentPosition={field === 'origin'}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
