import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { DiscardDialog } from '../components/DiscardDialog';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  readonly dialog: ReactNode;
  /** Call this after a save, before navigating away. */
  allowLeaving(): void;
}

/** Asks before the screen is removed while `hasUnsavedText`, whether by a button, a swipe or Android Back. */
export function useDiscardGuard(hasUnsavedText: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);

  const dialog = blockedAction && (
    <DiscardDialog onDiscard={() => navigation.dispatch(blockedAction)} onKeepEditing={() => setBlockedAction(null)} />
  );
  return { dialog, allowLeaving };
}
