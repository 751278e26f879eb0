import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { TextField } from '../../../components/TextField';
import { BackendField } from '../../../components/workflows/BackendField';
import { MAX_SELECTOR_LENGTH, MAX_WAIT_SECONDS } from '../../../domain/workflows/step';
import { AddressField } from './AddressField';
import { BookmarkFields } from './BookmarkFields';
import { OptionalTextControl } from './OptionalTextControl';
import type { StepFieldsProps } from './stepFieldsProps';

export function StepFields({ input, ...props }: StepFieldsProps) {
  const { t } = useTranslation();
  switch (input.type) {
    case 'openUrl':
      return <AddressField input={input} hint={t('workflows.form.openHint')} {...props} />;
    case 'extractText':
      return <ExtractTextFields input={input} {...props} />;
    case 'summarize':
      return <BackendField backend={input.backend} onChange={backend => props.onChange({ ...input, backend })} />;
    case 'addBookmark':
      return <BookmarkFields input={input} {...props} />;
    case 'wait':
      return <SecondsField input={input} {...props} />;
  }
}

function ExtractTextFields({ input, failure, onChange, onSubmit }: StepFieldsProps<'extractText'>) {
  const { t } = useTranslation();
  const changeSelector = (selector: string | null) => onChange({ ...input, selector });
  const errors = {
    invalid: t('workflows.form.invalidSelector'),
    tooLong: t('workflows.form.tooLong', { limit: MAX_SELECTOR_LENGTH }),
  };
  return (
    <>
      <OptionalTextControl
        label={t('workflows.form.extractScope')}
        nullLabel={t('workflows.form.wholePage')}
        textLabel={t('workflows.form.partOfPage')}
        value={input.selector}
        onChange={changeSelector}
      />
      {input.selector === null ? (
        <Banner tone="neutral" message={t('workflows.form.wholePageHint')} />
      ) : (
        <TextField
          label={t('workflows.form.selector')}
          value={input.selector}
          placeholder="article h2"
          error={failure && errors[failure]}
          hint={t('workflows.form.selectorHint')}
          isLeftToRight
          // The default iOS keyboard types curly quotes, which break an attribute selector.
          keyboardType="ascii-capable"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={input.selector === ''}
          enterKeyHint="done"
          onChangeText={changeSelector}
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}

function SecondsField({ input, failure, onChange, onSubmit }: StepFieldsProps<'wait'>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('workflows.form.seconds')}
      value={String(input.seconds)}
      error={failure && t('workflows.form.invalidSeconds', { limit: MAX_WAIT_SECONDS })}
      hint={t('workflows.form.secondsHint', { limit: MAX_WAIT_SECONDS })}
      inputMode="numeric"
      selectTextOnFocus
      enterKeyHint="done"
      onChangeText={seconds => onChange({ ...input, seconds })}
      onSubmitEditing={onSubmit}
    />
  );
}
