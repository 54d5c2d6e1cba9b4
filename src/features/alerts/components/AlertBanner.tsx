import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Banner } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { joinSentences } from '../../../utils/textJoin';
import { SEVERITY_APPEARANCES } from '../utils/severityAppearances';

interface AlertBannerProps {
  /** Most important first. */
  alerts: Schemas['Alert'][];
  onPress: () => void;
}

/** One row for any number of alerts: the first title or, with large text, their count. */
export function AlertBanner({
  alerts,
  onPress,
}: AlertBannerProps): ReactElement | null {
  const { t } = useTranslation('alerts');
  const isLargeText = useIsLargeText();

  if (alerts.length === 0) {
    return null;
  }

  const [{ title, severity }, ...otherAlerts] = alerts;
  const detail =
    otherAlerts.length > 0
      ? t('otherAlerts', { count: otherAlerts.length })
      : undefined;

  return (
    <Banner
      variant={SEVERITY_APPEARANCES[severity].bannerVariant}
      message={isLargeText ? t('alertCount', { count: alerts.length }) : title}
      detail={isLargeText ? undefined : detail}
      accessibilityLabel={joinSentences([title, detail])}
      onPress={onPress}
    />
  );
}
