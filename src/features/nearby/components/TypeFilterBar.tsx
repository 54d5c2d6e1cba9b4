import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/ui';
import type { TypeFilter } from '../hooks/useTypeFilter';
import { TYPE_APPEARANCES } from '../utils/appearances';
import type { NearbyType } from '../utils/nearbyTypes';

interface TypeFilterBarProps {
  filter: TypeFilter;
  onToggle: (type: NearbyType) => void;
}

export function TypeFilterBar({
  filter,
  onToggle,
}: TypeFilterBarProps): ReactElement {
  const { t } = useTranslation('nearby');

  return (
    <ChipRow>
      {filter.offeredTypes.map(type => (
        <Chip
          key={type}
          role="checkbox"
          icon={TYPE_APPEARANCES[type].icon}
          label={t(`filters.${type}`)}
          isSelected={filter.selectedTypes.includes(type)}
          onPress={() => onToggle(type)}
        />
      ))}
    </ChipRow>
  );
}
