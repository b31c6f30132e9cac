import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BugReport } from '@/shared/api';
import {
  Button,
  ButtonRow,
  showSnackbar,
  useShowError,
  type ButtonProps,
} from '@/shared/components';

import { useChangeReportStatus } from '../queries';
import { FixSheet } from './fix-sheet';

/** A button for each status that the viewer can set, the main one last. */
export function StatusActions({ report }: { report: BugReport }) {
  const { t } = useTranslation('reports');
  const showError = useShowError();
  const statusMutation = useChangeReportStatus(report.id);
  const [isFixSheetOpen, setIsFixSheetOpen] = useState(false);
  const { allowedStatuses } = report;
  const canFix = allowedStatuses.includes('fixed');
  const canVerify = allowedStatuses.includes('verified');

  function renderAction(
    status: 'open' | 'verified' | 'closed',
    label: string,
    variant: ButtonProps['variant'] = 'secondary',
  ) {
    if (!allowedStatuses.includes(status)) return null;
    const callbacks = { onSuccess: () => showSnackbar(t(`changed.${status}`)), onError: showError };
    const isChosen = statusMutation.variables?.status === status;
    return (
      <Button
        size="large"
        variant={variant}
        label={label}
        loading={statusMutation.isPending && isChosen}
        disabled={statusMutation.isPending && !isChosen}
        onPress={() => statusMutation.mutate({ status }, callbacks)}
      />
    );
  }

  return (
    <>
      <ButtonRow>
        {renderAction('closed', t('action.close'))}
        {renderAction('open', t(canVerify ? 'action.stillHappens' : 'action.reopen'))}
        {renderAction('verified', t('action.verify'), 'primary')}
        {canFix && (
          <Button
            size="large"
            variant={report.fix ? 'outline' : 'primary'}
            label={t(report.fix ? 'action.editFix' : 'action.markFixed')}
            disabled={statusMutation.isPending}
            onPress={() => setIsFixSheetOpen(true)}
          />
        )}
      </ButtonRow>
      {canFix && isFixSheetOpen && (
        <FixSheet report={report} onClose={() => setIsFixSheetOpen(false)} />
      )}
    </>
  );
}
