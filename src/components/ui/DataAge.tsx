import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../constants/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatAge, type Instant } from '../../utils/dateFormat';
import { formatSpokenDuration } from '../../utils/quantityFormat';
import { Banner } from './Banner';
import { Text } from './Text';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

interface DataAgeProps {
  updatedAt: Instant;
}

/** "Updated just now" */
export function DataAgeCaption({ updatedAt }: DataAgeProps): ReactElement {
  const { text, spokenText } = useAgeText('age.updated', updatedAt);

  return (
    <Text
      accessibilityLabel={spokenText}
      variant="caption"
      color="foregroundMuted"
      align="center"
    >
      {text}
    </Text>
  );
}

/** "No connection · updated 6 min ago" */
export function OfflineBanner({ updatedAt }: DataAgeProps): ReactElement {
  const { text, spokenText } = useAgeText('age.offline', updatedAt);

  return (
    <Banner variant="offline" message={text} accessibilityLabel={spokenText} />
  );
}

function useAgeText(
  key: 'age.updated' | 'age.offline',
  updatedAt: Instant,
): { text: string; spokenText: string } {
  const { t } = useTranslation();
  const now = useCurrentTime(TICK_INTERVAL_MS);

  return {
    text: t(key, { age: formatAge(updatedAt, now) }),
    spokenText: t(key, {
      age: formatAge(updatedAt, now, formatSpokenDuration),
    }),
  };
}
