import type { ReactElement } from 'react';
import { Text } from '../../../components/ui';
import { formatPlatform } from '../utils/departureLabels';
import type { DeparturePlatform } from '../utils/departureRules';

/** "Platform B" or "Changed to platform B". Renders nothing without either. */
export function PlatformText({
  departure,
}: {
  departure: DeparturePlatform;
}): ReactElement | null {
  const text = formatPlatform(departure);

  return text ? (
    <Text
      variant="secondary"
      weight="semibold"
      color={departure.isPlatformChanged ? 'warning' : 'foregroundSecondary'}
    >
      {text}
    </Text>
  ) : null;
}
