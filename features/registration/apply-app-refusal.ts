import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getProblem } from '@/shared/api';
import { applyServerFieldErrors } from '@/shared/forms';

const PACKAGE_ID_CONFLICT_CODES = ['package_id_taken', 'package_id_locked'];

/** Shows a refusal at the field that it concerns. Returns `false` when it concerns no field. */
export function applyAppRefusal<Values extends FieldValues & { packageId: string }>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const { code, appId } = getProblem(error) ?? {};
  if (!code || !PACKAGE_ID_CONFLICT_CODES.includes(code)) {
    return applyServerFieldErrors(error, form);
  }
  form.setError(
    'packageId' as Path<Values>,
    { message: code, types: { conflictingAppId: appId } },
    { shouldFocus: true },
  );
  return true;
}
