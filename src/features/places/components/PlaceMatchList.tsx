import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ErrorState,
  ListSkeleton,
  StateMessage,
} from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { PlaceMatches } from '../hooks/usePlaceMatches';
import { PlaceList, type PlaceListProps } from './PlaceList';

interface PlaceMatchListProps extends Omit<PlaceListProps, 'places'> {
  matches: Exclude<PlaceMatches, { status: 'idle' }>;
  hasOtherMatch: boolean;
}

export function PlaceMatchList({
  matches,
  hasOtherMatch,
  ...listProps
}: PlaceMatchListProps): ReactElement | null {
  const { t } = useTranslation('places');
  const count = matches.status === 'success' ? matches.places.length : 0;

  useAnnouncement(count > 0 ? t('matchCount', { count }) : null);

  if (matches.status === 'loading') {
    return <ListSkeleton rowCount={4} />;
  }
  if (matches.status === 'error') {
    return (
      <ErrorState isCompact error={matches.error} onRetry={matches.retry} />
    );
  }
  if (count === 0) {
    return hasOtherMatch ? null : (
      <StateMessage
        isCompact
        icon={SearchX}
        title={t('noMatch.title')}
        message={t('noMatch.message', { query: matches.query })}
      />
    );
  }
  return (
    <>
      {matches.isStored && (
        <Banner variant="offline" message={t('stopsOnly')} />
      )}
      <PlaceList places={matches.places} {...listProps} />
    </>
  );
}
