import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BugReport } from '@/shared/api';
import { ActionMenu, type MenuAction } from '@/shared/components';
import { useAuthSession } from '@/shared/runtime';

import { useSafetyActions } from '../hooks/use-safety-actions';
import type { ReportCaseKind } from '../queries';
import { ReportCaseSheet } from './report-case-sheet';

function getOfferedCaseKind(report: BugReport, memberId?: string): ReportCaseKind | undefined {
  if (report.disputeState) return undefined;
  if (memberId === report.ownerId) return 'dispute';
  if (memberId === report.reporter.id && report.type === 'session_failed') return 'start_failure';
  return undefined;
}

/** The owner disputes, reports or blocks. A tester asks moderators to confirm a start failure. */
export function ReportMenu({ report }: { report: BugReport }) {
  const { t } = useTranslation('safety');
  const memberId = useAuthSession()?.memberId;
  const { getSafetyActions, isBlocking } = useSafetyActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const caseKind = getOfferedCaseKind(report, memberId);

  const actions: MenuAction[] =
    memberId === report.ownerId ? getSafetyActions('report', report.id, report.reporter) : [];
  if (caseKind) {
    actions.unshift({
      label: t(`${caseKind}.title`),
      description: t(`${caseKind}.summary`),
      icon: Scale,
      onPress: () => setIsSheetOpen(true),
    });
  }
  if (actions.length === 0) return null;

  return (
    <>
      <ActionMenu title={t('menu.reportTitle')} loading={isBlocking} actions={actions} />
      {caseKind && (
        <ReportCaseSheet
          kind={caseKind}
          reportId={report.id}
          visible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
