import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { endAddressEditing } from '../redux/browser/browserSlice';
import { useAppDispatch } from './useStore';

/** Returns a function that shows the active tab: it closes the address editor and the screens above the Browser. */
export function useShowBrowser(): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(() => {
    dispatch(endAddressEditing());
    navigation.navigate('Browser', undefined, { pop: true });
  }, [dispatch, navigation]);
}
