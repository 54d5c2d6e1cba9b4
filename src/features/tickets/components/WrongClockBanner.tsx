import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnnouncedBanner } from '../../../components/ui';

export function WrongClockBanner(): ReactElement {
  const { t } = useTranslation('tickets');

  return (
    <AnnouncedBanner
      variant="warning"
      message={t('validation.wrongClock')}
      detail={t('validation.wrongClockDetail')}
    />
  );
}
