import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getProblem } from '@/shared/api';

/**
 * Shows the field errors of a refused request beside the form's fields. Returns `false` when
 * `error` names none of them, and the caller must then show it elsewhere.
 */
export function applyServerFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const values = form.getValues();
  const fieldErrors = (getProblem(error)?.errors ?? []).filter(({ field }) => field in values);
  fieldErrors.forEach(({ field, code }, index) => {
    form.setError(field as Path<Values>, { message: code }, { shouldFocus: index === 0 });
  });
  return fieldErrors.length > 0;
}
