import { useTranslation } from 'react-i18next';
import type { Change } from '../../domain/library/change';
import { MAX_TITLE_LENGTH } from '../../domain/library/limits';
import type { PlanResult } from '../../domain/library/planResult';
import { useChangeFeedback } from '../../hooks/useChangeFeedback';
import { describeLibraryFailure } from '../../i18n/describeChange';
import { PromptDialog } from '../PromptDialog';

interface NameDialogProps {
  title: string;
  label: string;
  /** The name to edit. Omit it for a new record. */
  currentName?: string;
  /** Replaces the general text of the `duplicateName` failure. */
  duplicateNameError?: string;
  saveName(name: string): PlanResult;
  onSaved?: (change: Change) => void;
  /** Also called before `onSaved`. */
  onClose(): void;
}

/** Asks for the name of a folder, profile or source. A failure shows beside the field, and a success in a toast. */
export function NameDialog({ currentName, duplicateNameError, saveName, onSaved, onClose, ...texts }: NameDialogProps) {
  const { t } = useTranslation();
  const { showChange } = useChangeFeedback();

  function submitName(name: string): string | undefined {
    const result = saveName(name);
    if (!result.ok && result.error !== 'unchanged') {
      return result.error === 'duplicateName' && duplicateNameError
        ? duplicateNameError
        : describeLibraryFailure(result.error);
    }
    onClose();
    if (result.ok) {
      showChange(result.value);
      onSaved?.(result.value);
    }
    return undefined;
  }

  return (
    <PromptDialog
      {...texts}
      initialValue={currentName}
      maxLength={MAX_TITLE_LENGTH}
      submitLabel={t(currentName === undefined ? 'general.create' : 'general.save')}
      onSubmit={submitName}
      onCancel={onClose}
    />
  );
}
