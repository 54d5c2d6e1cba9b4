import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCurrentPosition, type CurrentPosition } from './useCurrentPosition';

/** useCurrentPosition for a screen that stays mounted while the user moves: it is read again on each focus. */
export function useFreshPosition(): CurrentPosition {
  const navigation = useNavigation();
  const position = useCurrentPosition();
  const { status, refresh } = position;

  useEffect(
    () =>
      status === 'available'
        ? navigation.addListener('focus', refresh)
        : undefined,
    [navigation, refresh, status],
  );

  return position;
}
