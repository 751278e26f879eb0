import { AccessibilityInfo } from 'react-native';
import type { AppThunk } from '../types';
import { selectIsPrivacyCoverShown } from './privacySlice';

/** Has the screen reader speak `message`, unless the privacy cover is shown. */
export function announceMessage(message: string): AppThunk {
  return (_dispatch, getState) => {
    if (!selectIsPrivacyCoverShown(getState())) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  };
}
