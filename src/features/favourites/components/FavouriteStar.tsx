import type { ComponentProps, ReactElement } from 'react';
import { StarButton } from '../../../components/ui';
import { useFavouriteToggle } from '../hooks/useFavouriteToggle';
import type { FavouriteDraft } from '../types';

interface FavouriteStarProps {
  draft: FavouriteDraft;
  variant?: ComponentProps<typeof StarButton>['variant'];
}

/** Adds `draft` to the favourites, or removes it. */
export function FavouriteStar({
  draft,
  variant,
}: FavouriteStarProps): ReactElement {
  const { getStarProps } = useFavouriteToggle();

  return <StarButton {...getStarProps(draft)} variant={variant} />;
}
