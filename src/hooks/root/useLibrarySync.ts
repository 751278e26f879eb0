import { useEffect } from 'react';
import { startLibrarySync } from '../../redux/sync/syncEngine';
import { useAppDispatch } from '../useStore';

export function useLibrarySync(): void {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(startLibrarySync()), [dispatch]);
}
