import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes the screen once `isDone` has rendered, by which time its DiscardGuard is off. */
export function useGoBackWhen(isDone: boolean): void {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      if (isDone) {
        navigation.goBack();
      }
    }, [isDone, navigation]),
  );
}
