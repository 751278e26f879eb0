import { useEffect } from 'react';
import { announceMessage } from '../redux/privacy/announceMessage';
import { useAppDispatch } from './useStore';

/** Has the screen reader speak `message` when it appears or changes. Live regions exist only on Android. */
export function useAnnouncement(message: string | null | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (message) {
      dispatch(announceMessage(message));
    }
  }, [dispatch, message]);
}
