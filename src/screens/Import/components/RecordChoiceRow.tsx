import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChoiceSheet, type Choice } from '../../../components/ChoiceSheet';
import { ListRow } from '../../../components/ListRow';
import { PromptDialog } from '../../../components/PromptDialog';
import { MAX_TITLE_LENGTH } from '../../../domain/library/limits';
import { parseUniqueName } from '../../../domain/library/planners/uniqueName';
import type { RecordChoice } from '../../../domain/libraryImport/importPlan';

/** Stands for the record that the import will create. No record has an empty id. */
const NEW_RECORD_VALUE = '';

interface RecordChoiceRowProps {
  title: string;
  createLabel: string;
  nameLabel: string;
  duplicateNameError: string;
  /** Each has a record's id as `value` and its name as `label`. */
  existingOptions: readonly Choice<string>[];
  choice: RecordChoice;
  onChange(choice: RecordChoice): void;
}

/**
 * Chooses an existing source or profile, or names a new one. Unlike the Library's pickers it creates nothing, so that a
 * cancelled import changes nothing and a confirmed one is a single undo entry.
 */
export function RecordChoiceRow(props: RecordChoiceRowProps) {
  const { title, createLabel, nameLabel, duplicateNameError, existingOptions, choice, onChange } = props;
  const { t } = useTranslation();
  const [openOverlay, setOpenOverlay] = useState<'sheet' | 'prompt'>();
  const closeOverlay = () => setOpenOverlay(undefined);

  const isNew = 'newName' in choice;
  const value = isNew ? NEW_RECORD_VALUE : choice.id;
  const newOptions = isNew
    ? [{ value, label: choice.newName, subtitle: t('importExport.import.createdOnImport') }]
    : [];
  const valueLabel = isNew
    ? t('importExport.import.newName', { name: choice.newName })
    : existingOptions.find(option => option.value === value)?.label;

  function chooseOption(id: string) {
    if (id !== value) {
      onChange({ id });
    }
  }

  function submitName(text: string): string | null {
    const existingRecords = existingOptions.map(option => ({ name: option.label }));
    const name = parseUniqueName(text, existingRecords);
    if (!name.ok) {
      return duplicateNameError;
    }
    closeOverlay();
    onChange({ newName: name.value });
    return null;
  }

  return (
    <>
      <ListRow title={title} value={valueLabel} hasChevron onPress={() => setOpenOverlay('sheet')} />
      {openOverlay === 'sheet' && (
        <ChoiceSheet
          title={title}
          options={[...existingOptions, ...newOptions]}
          value={value}
          footer={<Button label={createLabel} icon={Plus} variant="tonal" onPress={() => setOpenOverlay('prompt')} />}
          onChange={chooseOption}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'prompt' && (
        <PromptDialog
          title={createLabel}
          label={nameLabel}
          maxLength={MAX_TITLE_LENGTH}
          submitLabel={t('general.done')}
          onSubmit={submitName}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
