import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui';

export function HoldScopeNote(): ReactElement {
  const { t } = useTranslation('bikes');

  return (
    <Text variant="secondary" color="foregroundMuted" align="center">
      {t('holdScope')}
    </Text>
  );
}
