import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { useIsInputDelayed } from './useIsInputDelayed';

interface ApprovalDialogProps {
  title: string;
  message: string;
  onAnswer(isAllowed: boolean): void;
  /** `ListRow`s that name what the action affects. */
  children?: ReactNode;
}

/** Asks whether a sensitive action may run. Android Back denies it. A tap outside the dialog does nothing. */
export function ApprovalDialog({ title, message, onAnswer, children }: ApprovalDialogProps) {
  const { t } = useTranslation();
  const isInputDelayed = useIsInputDelayed();
  return (
    <Dialog
      icon={ShieldAlert}
      title={title}
      message={message}
      onClose={() => onAnswer(false)}
      onScrimPress={() => {}}
      actions={
        <>
          <Button label={t('general.deny')} variant="outline" onPress={() => onAnswer(false)} />
          <Button label={t('general.allow')} isDisabled={isInputDelayed} onPress={() => onAnswer(true)} />
        </>
      }
    >
      {children ? <Card isInset>{children}</Card> : null}
    </Dialog>
  );
}
