import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/shared/api';
import { Button, useMemberLabels } from '@/shared/components';

import type { RequestAction } from '../hooks/use-action-sheet';

interface AssignmentActionProps {
  assignment: Assignment;
  requestAction: RequestAction;
}

/** Dismisses a flag or reverses a drop. It renders nothing in any other state. */
export function AssignmentAction({ assignment, requestAction }: AssignmentActionProps) {
  const { t } = useTranslation('admin');
  const { formatName } = useMemberLabels();
  const { id, app, flag, state, tester } = assignment;
  if (!flag && (state !== 'dropped' || app.status === 'archived')) return null;

  const subject = t('assignment.subject', { name: formatName(tester), app: app.name });
  const request = flag
    ? { type: 'dismiss_flag' as const, ids: [flag.id], subject }
    : { type: 'reinstate' as const, targetId: id, subject };
  const label = t(`action.${request.type}.label`);
  return (
    <Button
      variant="secondary"
      label={label}
      accessibilityLabel={t('action.labelWithSubject', { label, subject })}
      onPress={() => requestAction(request)}
    />
  );
}
