import type { ReactNode } from 'react';
import { Banner } from '../Banner';
import { Button, type ButtonVariant } from '../Button';
import { Screen } from '../Screen';
import type { CredentialsForm } from './useCredentialsForm';

interface CredentialsFormScreenProps {
  form: CredentialsForm;
  title: string;
  /** Defaults to `title`. */
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  children: ReactNode;
}

/** A failure that belongs to no field appears above the submit button, where it cannot be scrolled out of view. */
export function CredentialsFormScreen({
  form,
  title,
  submitLabel = title,
  submitVariant,
  children,
}: CredentialsFormScreenProps) {
  const footer = (
    <>
      {form.formError ? <Banner tone="error" message={form.formError} /> : null}
      <Button label={submitLabel} variant={submitVariant} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
    </Screen>
  );
}
