import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Screen } from '../../../components/layout';
import {
  ErrorState,
  ListSkeleton,
  SectionHeader,
} from '../../../components/ui';
import { AttributionList } from '../components/AttributionList';

const DESIGN_ATTRIBUTIONS: Schemas['Attribution'][] = [
  {
    name: 'Pretendard',
    licence: '© Kil Hyung-jin · SIL Open Font License 1.1',
    url: 'https://github.com/orioncactus/pretendard',
  },
  {
    name: 'Lucide',
    licence: '© Lucide Icons and Contributors · ISC License',
    url: 'https://lucide.dev/license',
  },
];

interface AttributionsScreenViewProps {
  /** Undefined until the region is loaded. */
  attributions: Schemas['Attribution'][] | undefined;
  error: Error | null;
  onBack: () => void;
  onOpenUrl: (url: string) => void;
  onRetry: () => void;
}

export function AttributionsScreenView({
  attributions,
  error,
  onBack,
  onOpenUrl,
  onRetry,
}: AttributionsScreenViewProps): ReactElement {
  const { t } = useTranslation('account');

  function renderDataSources(): ReactElement {
    if (attributions) {
      return (
        <AttributionList attributions={attributions} onOpenUrl={onOpenUrl} />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={onRetry} isCompact />
    ) : (
      <ListSkeleton rowCount={3} />
    );
  }

  return (
    <Screen title={t('attributions.title')} onBack={onBack}>
      {attributions?.length !== 0 && (
        <>
          <SectionHeader title={t('attributions.data')} />
          {renderDataSources()}
        </>
      )}
      <SectionHeader title={t('attributions.design')} />
      <AttributionList
        attributions={DESIGN_ATTRIBUTIONS}
        onOpenUrl={onOpenUrl}
      />
    </Screen>
  );
}
