import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import type { CenteredMessageProps } from './CenteredMessage';
import { Dialog } from './Dialog';

interface ConfirmDialogProps extends CenteredMessageProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** While the confirmed work runs, the dialog can be neither confirmed again nor cancelled. */
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  function handleClose() {
    if (!isBusy) {
      onCancel();
    }
  }

  return (
    <Dialog
      tone={isDestructive ? 'error' : 'accent'}
      {...dialogProps}
      onClose={handleClose}
      actions={
        <>
          <Button label={cancelLabel ?? t('general.cancel')} variant="outline" isDisabled={isBusy} onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
