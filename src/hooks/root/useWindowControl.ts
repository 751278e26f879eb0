import { useEffect } from 'react';
import { startWindowControl } from '../../redux/quickAccess/windowThunks';
import { useAppDispatch } from '../useStore';

export function useWindowControl(): void {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(startWindowControl()), [dispatch]);
}
