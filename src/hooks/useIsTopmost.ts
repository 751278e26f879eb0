import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { IsCoveredContext } from '../components/overlay/overlayContexts';

/** Returns whether no other screen or overlay lies above the caller. */
export function useIsTopmost(): boolean {
  const isFocused = useIsFocused();
  const isCovered = useContext(IsCoveredContext);
  return isFocused && !isCovered;
}
