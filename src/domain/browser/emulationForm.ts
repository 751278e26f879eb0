import { createFailure, createSuccess, type Result } from '../result';
import { replaceLoneSurrogates } from '../unicode';
import { parseWholeNumber } from '../wholeNumber';
import { emulationFieldsSchema, type EmulationFields } from './emulation';

export type EmulationFieldName = keyof EmulationFields;

/** The fields as the user typed them. */
export type EmulationForm = Record<EmulationFieldName, string>;

/** Fails with the names of the invalid fields, in the order of the form. */
export function parseEmulationForm(form: EmulationForm): Result<EmulationFields, EmulationFieldName[]> {
  const { data, error } = emulationFieldsSchema.safeParse({
    name: replaceLoneSurrogates(form.name.trim()),
    width: parseWholeNumber(form.width),
    height: parseWholeNumber(form.height),
    userAgent: form.userAgent.trim(),
  });
  if (data) {
    return createSuccess(data);
  }
  const fieldNames = emulationFieldsSchema.keyof().options;
  return createFailure(fieldNames.filter(name => error.issues.some(issue => issue.path[0] === name)));
}
