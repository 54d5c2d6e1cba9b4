import type { ReactElement } from 'react';
import { useRegion } from '../../../api/region';
import { useLinks } from '../../../hooks/useLinks';
import type { RootScreenProps } from '../../../types/navigation';
import { AttributionsScreenView } from './AttributionsScreen.view';

export function AttributionsScreen({
  navigation,
}: RootScreenProps<'Attributions'>): ReactElement {
  const { data: region, error, refetch } = useRegion();
  const { openUrl } = useLinks();

  return (
    <AttributionsScreenView
      attributions={region?.attributions}
      error={error}
      onBack={navigation.goBack}
      onOpenUrl={openUrl}
      onRetry={() => refetch()}
    />
  );
}
