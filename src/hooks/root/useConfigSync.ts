import { useEffect } from 'react';
import { startConfigSync } from '../../redux/configSync/configSyncEngine';
import { useAppDispatch } from '../useStore';

export function useConfigSync(): void {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(startConfigSync()), [dispatch]);
}
