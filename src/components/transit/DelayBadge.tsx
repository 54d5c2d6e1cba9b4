import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

interface DelayBadgeProps {
  /** Negative when the vehicle is early. */
  delayMin: number;
  hasIcon?: boolean;
}

export function DelayBadge({
  delayMin,
  hasIcon = true,
}: DelayBadgeProps): ReactElement {
  const { t } = useTranslation();
  const icon = hasIcon ? Rss : undefined;

  if (delayMin === 0) {
    return <Badge tone="success" icon={icon} label={t('realtime.onTime')} />;
  }

  const sign = delayMin > 0 ? '+' : '−';

  return (
    <Badge
      tone="warning"
      icon={icon}
      label={sign + t('duration.minutes', { minutes: Math.abs(delayMin) })}
    />
  );
}
