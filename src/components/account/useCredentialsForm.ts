import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import {
  MIN_PASSWORD_LENGTH,
  normalizeEmail,
  type CredentialFailure,
  type Credentials,
  type CredentialValidator,
} from '../../domain/account/credentials';
import { useAppDispatch } from '../../hooks/useStore';
import type { AccountFailure, AccountThunk } from '../../redux/account/accountThunks';
import type { TextFieldProps } from '../TextField';

type FieldName = keyof Credentials;

/** What a failure is about: one field, or the whole form. */
type FailureTarget = FieldName | 'form';

type FormFailures = Partial<Record<FailureTarget, AccountFailure | CredentialFailure | null>>;

const FAILURE_TARGETS: Record<AccountFailure, FailureTarget> = {
  invalidEmail: 'email',
  emailInUse: 'email',
  invalidCredentials: 'password',
  weakPassword: 'password',
  accountDisabled: 'form',
  tooManyAttempts: 'form',
  unreachable: 'form',
  unexpected: 'form',
};

export type CredentialFieldProps = Omit<TextFieldProps, 'label'>;

interface CredentialsFormOptions {
  initialEmail?: string;
  /** One entry for each field that the form shows. */
  validators: Partial<Record<FieldName, CredentialValidator>>;
  createRequest(credentials: Credentials): AccountThunk;
  onSuccess?: (credentials: Credentials) => void;
}

export type CredentialsForm = ReturnType<typeof useCredentialsForm>;

/** Holds the values, failures and focus of a form that has an e-mail field, a password field or both. */
export function useCredentialsForm({
  initialEmail = '',
  validators,
  createRequest,
  onSuccess,
}: CredentialsFormOptions) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const inputRefs = { email: useRef<TextInput>(null), password: useRef<TextInput>(null) };
  const [values, setValues] = useState<Credentials>({ email: initialEmail, password: '' });
  const [failures, setFailures] = useState<FormFailures>({});
  const [isSubmitting, setIsSubmitting] = useState(false);

  function showFailures(nextFailures: FormFailures) {
    setFailures(nextFailures);
    if (nextFailures.email) {
      inputRefs.email.current?.focus();
    } else if (nextFailures.password) {
      inputRefs.password.current?.focus();
    }
  }

  async function submitForm() {
    if (isSubmitting) {
      return;
    }
    const credentials = { ...values, email: normalizeEmail(values.email) };
    const inputFailures = {
      email: validators.email?.(credentials.email),
      password: validators.password?.(credentials.password),
    };
    showFailures(inputFailures);
    if (inputFailures.email || inputFailures.password) {
      return;
    }
    Keyboard.dismiss();
    setIsSubmitting(true);
    const result = await dispatch(createRequest(credentials));
    setIsSubmitting(false);
    if (result.ok) {
      onSuccess?.(credentials);
    } else {
      showFailures({ [FAILURE_TARGETS[result.error]]: result.error });
    }
  }

  function describeFailure(target: FailureTarget): string | undefined {
    const failure = failures[target];
    if (failure === 'invalidCredentials' && !validators.email) {
      return t('account.failures.wrongPassword');
    }
    return failure ? t(`account.failures.${failure}`, { minLength: MIN_PASSWORD_LENGTH }) : undefined;
  }

  function getFieldProps(name: FieldName): CredentialFieldProps {
    const isLastField = name === 'password' || !validators.password;
    return {
      ref: inputRefs[name],
      value: values[name],
      error: describeFailure(name),
      returnKeyType: isLastField ? 'go' : 'next',
      submitBehavior: 'submit',
      onSubmitEditing: isLastField ? submitForm : () => inputRefs.password.current?.focus(),
      onChangeText(text) {
        // Autofill changes both fields before the next render.
        setValues(current => ({ ...current, [name]: text }));
        setFailures(current => ({ ...current, [name]: null, form: null }));
      },
    };
  }

  return { email: values.email, formError: describeFailure('form'), isSubmitting, getFieldProps, submitForm };
}
