import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { checkDeviceModel } from '../../redux/ai/modelThunks';

/** Returns `undefined` until the check ends. */
export function useIsDeviceModelReady(): boolean | undefined {
  const dispatch = useAppDispatch();
  const [isReady, setIsReady] = useState<boolean>();
  useEffect(() => {
    dispatch(checkDeviceModel()).then(setIsReady);
  }, [dispatch]);
  return isReady;
}
