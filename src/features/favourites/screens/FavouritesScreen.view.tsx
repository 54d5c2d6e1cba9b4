import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import {
  ErrorState,
  LinkButton,
  ListSkeleton,
  StateMessage,
} from '../../../components/ui';
import { StaleDataBanner } from '../../stops';
import { FavouriteEditor } from '../components/edit/FavouriteEditor';
import type { EditHandlers } from '../components/edit/SortableSection';
import {
  FavouriteList,
  type FavouriteListProps,
} from '../components/list/FavouriteList';
import type { Favourite } from '../types';

interface FavouritesViewProps
  extends Omit<FavouriteListProps, 'favourites' | 'banner'>, EditHandlers {
  isSignedIn: boolean;
  /** Undefined until loaded. */
  favourites: Favourite[] | undefined;
  error: Error | null;
  updatedAtMs: number;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
  onSignIn: () => void;
  onFindStops: () => void;
}

export function FavouritesView(props: FavouritesViewProps): ReactElement {
  const { t } = useTranslation(['favourites', 'common']);
  const { favourites, isEditing, onEditingChange } = props;
  const title = t('common:tabs.favourites');

  if (!favourites?.length) {
    return (
      <Screen
        title={title}
        onRefresh={props.isSignedIn ? props.onRefresh : undefined}
      >
        <Placeholder {...props} />
      </Screen>
    );
  }

  const banner = (
    <StaleDataBanner error={props.error} updatedAtMs={props.updatedAtMs} />
  );

  return (
    <Screen
      title={title}
      isScrollable={false}
      headerAction={
        <LinkButton
          label={isEditing ? t('common:actions.done') : t('edit.start')}
          onPress={() => onEditingChange(!isEditing)}
        />
      }
    >
      {isEditing ? (
        <FavouriteEditor
          favourites={favourites}
          banner={banner}
          onReorder={props.onReorder}
          onRename={props.onRename}
          onDelete={props.onDelete}
        />
      ) : (
        <FavouriteList {...props} favourites={favourites} banner={banner} />
      )}
    </Screen>
  );
}

/** The signed-out, error, loading and empty states. */
function Placeholder({
  isSignedIn,
  favourites,
  error,
  onRefresh,
  onSignIn,
  onFindStops,
  onAddPlace,
}: FavouritesViewProps): ReactElement {
  const { t } = useTranslation('favourites');

  if (!isSignedIn) {
    return (
      <StateMessage
        icon={Star}
        title={t('signedOut.title')}
        message={t('signedOut.message')}
        action={{ label: t('signedOut.action'), onPress: onSignIn }}
      />
    );
  }
  if (!favourites) {
    return error ? (
      <ErrorState error={error} onRetry={onRefresh} />
    ) : (
      <ListSkeleton rowCount={5} />
    );
  }
  return (
    <StateMessage
      icon={Star}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), icon: MapPin, onPress: onFindStops }}
      secondaryAction={{ label: t('places.addLabel'), onPress: onAddPlace }}
    />
  );
}
