import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/shared/api';
import { confirm, showSnackbar, useShowError } from '@/shared/components';

import { useLeaveAssignment } from '../queries';
import { usePenaltyCredits } from './use-penalty-credits';

/** Stops or finishes a test, after a dialog that states what the server's `leaveOutcome` costs. */
export function useConfirmedLeave(assignment: Assignment) {
  const { t } = useTranslation('testing');
  const showError = useShowError();
  const creditCount = usePenaltyCredits(assignment);
  const { mutateAsync, isPending } = useLeaveAssignment(assignment.id);
  const { leaveOutcome = 'penalty' } = assignment;
  const { name } = assignment.app;
  const action = leaveOutcome === 'completion' ? 'finish' : 'stop';

  async function confirmAndLeave() {
    const consequence =
      leaveOutcome === 'penalty' && creditCount > 0
        ? t('leave.creditsLost', { count: creditCount })
        : t(`leave.outcome.${leaveOutcome}`);
    const isConfirmed = await confirm({
      title: t(`leave.${action}.title`, { name }),
      message: t('leave.message', { consequence }),
      confirmLabel: t(`leave.${action}.label`),
      cancelLabel: t('leave.cancel'),
      destructive: action === 'stop',
    });
    if (!isConfirmed) return;
    // The callbacks of `mutate` would not run: success unmounts the component that called it.
    await mutateAsync();
    showSnackbar(t(`leave.${action}.done`, { name }));
  }

  return {
    action,
    requestLeave: () => void confirmAndLeave().catch(showError),
    isLeaving: isPending,
  } as const;
}
