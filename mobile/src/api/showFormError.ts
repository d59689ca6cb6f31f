import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { showToast } from '@/components';

import { ApiError, getErrorMessage } from './errors';

function isFormField<Values extends FieldValues>(
  values: Values,
  field: string,
): field is Path<Values> {
  return field in values;
}

/** Shows `error` under the field of `form` that the server names, or else as a toast. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const message = getErrorMessage(error);
  const field = error instanceof ApiError ? error.field : null;
  if (field !== null && isFormField(form.getValues(), field)) {
    form.setError(field, { message }, { shouldFocus: true });
  } else {
    showToast(message, 'error');
  }
}
