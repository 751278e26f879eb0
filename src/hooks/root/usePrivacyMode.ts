import { useEffect } from 'react';
import { startPrivacyMode } from '../../redux/privacy/privacyThunks';
import { useAppDispatch } from '../useStore';

export function usePrivacyMode(): void {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(startPrivacyMode()), [dispatch]);
}
