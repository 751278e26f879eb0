import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { MAX_STEP_URL_LENGTH } from '../../../domain/workflows/step';
import type { StepFieldsProps } from './stepFieldsProps';

interface AddressFieldProps extends StepFieldsProps<'openUrl' | 'addBookmark'> {
  hint?: string;
}

export function AddressField({ input, failure, hint, onChange, onSubmit }: AddressFieldProps) {
  const { t } = useTranslation();
  const errors = {
    invalid: t('workflows.form.invalidAddress'),
    tooLong: t('workflows.form.tooLong', { limit: MAX_STEP_URL_LENGTH }),
  };
  return (
    <TextField
      label={t('library.editor.address')}
      value={input.url ?? ''}
      placeholder="example.com"
      error={failure && errors[failure]}
      hint={hint}
      isLeftToRight
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={input.url === ''}
      enterKeyHint="done"
      onChangeText={url => onChange({ ...input, url })}
      onSubmitEditing={onSubmit}
    />
  );
}
