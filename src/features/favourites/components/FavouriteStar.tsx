import type { ComponentProps, ReactElement } from 'react';
import { StarButton } from '../../../components/ui';
import { useFavouriteToggle } from '../hooks/useFavouriteToggle';
import type { FavouriteDraft } from '../types';
import { buildStarLabel } from '../utils/favouriteText';

interface FavouriteStarProps {
  draft: FavouriteDraft;
  variant?: ComponentProps<typeof StarButton>['variant'];
}

/** Adds `draft` to the favourites, or removes it. */
export function FavouriteStar({
  draft,
  variant,
}: FavouriteStarProps): ReactElement {
  const { isFavourite, toggleFavourite } = useFavouriteToggle();
  const isStarred = isFavourite(draft);

  return (
    <StarButton
      isStarred={isStarred}
      variant={variant}
      accessibilityLabel={buildStarLabel(draft, isStarred)}
      onPress={() => toggleFavourite(draft)}
    />
  );
}
