import { useEffect } from 'react';
import { watchAccountSession } from '../../redux/account/sessionThunks';
import { useAppDispatch } from '../useStore';

export function useAccountSession(): void {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(watchAccountSession()), [dispatch]);
}
