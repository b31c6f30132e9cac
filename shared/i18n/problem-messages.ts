import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getProblem, isUnreachableError, type Problem } from '@/shared/api';

export function createProblemMessages(t: TFunction<'problems'>) {
  /** The sentence for a problem code, such as an app's `blockedReason`. */
  function getCodeMessage(code: string): string {
    return t(code, { defaultValue: t('unknown') });
  }

  /** The sentence for a field error code, from the server or from a form's schema. */
  function getFieldMessage(field: string, code: string): string {
    // An element of a list, such as `images[0]`, has its list's sentence with its position.
    const [name, index] = field.split(/[[\]]/);
    return t([`${name}.${code}`, `field.${code}`, code], {
      position: Number(index) + 1,
      defaultValue: t('field.invalid'),
    });
  }

  /** The sentence for a problem's first field error, or else for its code. */
  function getProblemMessage(problem: Pick<Problem, 'code' | 'errors'>): string {
    const fieldError = problem.errors?.[0];
    if (fieldError) return getFieldMessage(fieldError.field, fieldError.code);
    return getCodeMessage(problem.code);
  }

  /** The sentence for anything that a request can throw. */
  function getErrorMessage(error: unknown): string {
    const problem = getProblem(error);
    if (problem) return getProblemMessage(problem);
    return isUnreachableError(error) ? t('unreachable') : t('unknown');
  }

  return { getCodeMessage, getFieldMessage, getProblemMessage, getErrorMessage };
}

export function useProblemMessages() {
  const { t } = useTranslation('problems');
  return useMemo(() => createProblemMessages(t), [t]);
}
