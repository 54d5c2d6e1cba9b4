import type { ReactElement } from 'react';
import { ListRow } from '../../../../components/ui';
import type { Favourite } from '../../types';
import { describeFavourite } from '../../utils/favouriteText';
import { DeleteButton } from '../DeleteButton';
import { FavouriteIcon } from '../FavouriteIcon';

interface UnavailableRowProps {
  favourite: Favourite;
  onDelete: (favourite: Favourite) => void;
}

/** A stop or line that has left the timetable. */
export function UnavailableRow({
  favourite,
  onDelete,
}: UnavailableRowProps): ReactElement {
  return (
    <ListRow
      leading={<FavouriteIcon favourite={favourite} />}
      title={favourite.label}
      titleColor="foregroundMuted"
      subtitle={describeFavourite(favourite)}
      accessory={<DeleteButton favourite={favourite} onDelete={onDelete} />}
    />
  );
}
