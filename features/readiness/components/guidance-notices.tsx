import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/shared/api';
import { Notice, useOpenUrl } from '@/shared/components';

/** Asks the tester to update the app, or to recheck the opt-in. */
export function GuidanceNotices({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('readiness');
  const openUrl = useOpenUrl();
  const { newerRelease, isOptInRecheckRequested } = assignment.guidance ?? {};
  return (
    <>
      {newerRelease && (
        <Notice
          icon={CircleArrowUp}
          message={t(newerRelease.notes ? 'tester.updateWithNotes' : 'tester.update', {
            ...newerRelease,
          })}
          action={{ label: t('tester.updateAction'), onPress: () => openUrl(assignment.storeUrl) }}
        />
      )}
      {isOptInRecheckRequested && (
        <Notice
          tone="warning"
          message={t('tester.recheck')}
          action={{ label: t('tester.recheckAction'), onPress: () => openUrl(assignment.optInUrl) }}
        />
      )}
    </>
  );
}
