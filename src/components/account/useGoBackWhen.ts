import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes the screen once `isFinished` is true and no other screen lies above it. */
export function useGoBackWhen(isFinished: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isFinished) {
        navigation.goBack();
      }
    }, [isFinished, navigation]),
  );
}
