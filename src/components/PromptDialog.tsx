import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { InputModeOptions } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { DiscardDialog } from './DiscardDialog';
import { TextField } from './TextField';

interface PromptDialogProps {
  title: string;
  label: string;
  inputMode?: InputModeOptions;
  initialValue?: string;
  placeholder?: string;
  maxLength?: number;
  submitLabel: string;
  /** Receives the trimmed, non-empty text. Returns an error to show beside the field, or unmounts the dialog. */
  onSubmit(text: string): string | null | void;
  onCancel(): void;
}

/** Asks for one line of text. */
export function PromptDialog({
  title,
  initialValue = '',
  submitLabel,
  onSubmit,
  onCancel,
  ...fieldProps
}: PromptDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isBlank = text.trim() === '';
  const hasUnsavedText = !isBlank && text !== initialValue;

  function changeText(nextText: string) {
    setText(nextText);
    setError(null);
  }

  function submitText() {
    if (!isBlank) {
      setError(onSubmit(text.trim()) ?? null);
    }
  }

  return (
    <>
      <Dialog
        title={title}
        onClose={hasUnsavedText ? () => setIsConfirmingDiscard(true) : onCancel}
        onScrimPress={hasUnsavedText ? () => Keyboard.dismiss() : onCancel}
        actions={
          <>
            <Button label={t('general.cancel')} variant="outline" onPress={onCancel} />
            <Button label={submitLabel} isDisabled={isBlank} onPress={submitText} />
          </>
        }
      >
        <TextField
          {...fieldProps}
          value={text}
          error={error}
          autoFocus
          selectTextOnFocus={!hasUnsavedText}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={submitText}
        />
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onCancel} onKeepEditing={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
