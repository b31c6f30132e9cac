import { useTranslation } from 'react-i18next';

import type { BugReport } from '@/shared/api';
import { StatusChip } from '@/shared/components';

import { STATUS_TONES } from '../appearance';

export function ReportStatusChip({ report }: { report: BugReport }) {
  const { t } = useTranslation('reports');
  const { status, fix, reopenedAt } = report;

  function getLabel() {
    if (status === 'fixed' && fix) return t('fixedIn', { versionCode: fix.versionCode });
    return status === 'open' && reopenedAt ? t('reopened') : t(`status.${status}`);
  }

  return <StatusChip tone={STATUS_TONES[status]} label={getLabel()} />;
}
