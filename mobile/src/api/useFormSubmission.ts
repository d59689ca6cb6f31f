import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { showFormError } from './showFormError';

interface FormSubmission {
  /** For both the button and the keyboard's return key. It does nothing during a submission. */
  submitForm: () => void;
  isSubmitting: boolean;
}

/** Validates `form`, passes its values to `sendValues` and shows a rejection to the user. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<unknown>,
): FormSubmission {
  const { isSubmitting } = form.formState;

  function submitForm(): void {
    if (isSubmitting) return;
    void form.handleSubmit((values) =>
      sendValues(values).catch((error: unknown) => showFormError(form, error)),
    )();
  }

  return { submitForm, isSubmitting };
}
