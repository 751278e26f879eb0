import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { TextFieldProps } from '../../components/TextField';
import {
  MAX_USER_AGENT_LENGTH,
  MAX_VIEWPORT_PX,
  MIN_VIEWPORT_PX,
  type CustomEmulation,
} from '../../domain/browser/emulation';
import type { EmulationFieldName, EmulationForm } from '../../domain/browser/emulationForm';

/** A change to one of these fields reloads the pages that use the emulation. */
const PAGE_FIELD_NAMES = ['width', 'height', 'userAgent'] as const;

/** Holds the values, errors and focus of the editor. A field that is not edited follows `savedEmulation`. */
export function useEmulationForm(savedEmulation: CustomEmulation | undefined) {
  const { t } = useTranslation();
  const [edits, setEdits] = useState<Partial<EmulationForm>>({});
  const [invalidFieldNames, setInvalidFieldNames] = useState<EmulationFieldName[]>([]);
  const inputRefs = {
    name: useRef<TextInput>(null),
    width: useRef<TextInput>(null),
    height: useRef<TextInput>(null),
    userAgent: useRef<TextInput>(null),
  };
  const savedValues: EmulationForm = {
    name: savedEmulation?.name ?? '',
    width: String(savedEmulation?.width ?? ''),
    height: String(savedEmulation?.height ?? ''),
    userAgent: savedEmulation?.userAgent ?? '',
  };
  const values = { ...savedValues, ...edits };
  const sizeError = t('emulations.failures.size', { min: MIN_VIEWPORT_PX, max: MAX_VIEWPORT_PX });
  const errors = {
    name: t('emulations.failures.name'),
    width: sizeError,
    height: sizeError,
    userAgent: t('emulations.failures.userAgent', { max: MAX_USER_AGENT_LENGTH }),
  };

  function showErrors(fieldNames: EmulationFieldName[]) {
    setInvalidFieldNames(fieldNames);
    inputRefs[fieldNames[0]].current?.focus();
  }

  function getFieldProps(name: EmulationFieldName, nextName?: EmulationFieldName): TextFieldProps {
    return {
      ref: inputRefs[name],
      label: t(`emulations.editor.${name}`),
      value: values[name],
      error: invalidFieldNames.includes(name) ? errors[name] : null,
      enterKeyHint: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: nextName && (() => inputRefs[nextName].current?.focus()),
      onChangeText(text) {
        setEdits(current => ({ ...current, [name]: text }));
        setInvalidFieldNames(current => current.filter(fieldName => fieldName !== name));
      },
    };
  }

  return {
    values,
    hasUnsavedEdits: !shallowEqual(values, savedValues),
    needsReload: PAGE_FIELD_NAMES.some(name => values[name] !== savedValues[name]),
    getFieldProps,
    showErrors,
  };
}
