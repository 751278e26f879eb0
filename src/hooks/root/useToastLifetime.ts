import { useEffect } from 'react';
import { announceMessage } from '../../redux/privacy/announceMessage';
import { hideToast, selectActiveToast } from '../../redux/toast/toastSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

export const TOAST_TIMEOUT_MS = 4_000;
const TOAST_WITH_ACTION_TIMEOUT_MS = 8_000;

/** Announces each toast once and hides it after its timeout, whichever screens draw it meanwhile. */
export function useToastLifetime(): void {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectActiveToast);
  useEffect(() => {
    if (!toast) {
      return;
    }
    dispatch(announceMessage(toast.message));
    const timer = setTimeout(
      () => dispatch(hideToast()),
      toast.action ? TOAST_WITH_ACTION_TIMEOUT_MS : TOAST_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);
}
