import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components';

import { useFixedReports } from '../queries';

/**
 * Asks the member to check a fix of one of their reports on an app, or renders nothing.
 * All prompts on a screen share one request.
 */
export function RetestPrompt({ appId }: { appId: string }) {
  const { t } = useTranslation('reports');
  const fixedReports = useFixedReports().items.filter(
    (report) => report.appId === appId && report.allowedStatuses.length > 0,
  );
  const report = fixedReports.find(({ fix }) => fix?.isInstalledByReporter) ?? fixedReports[0];
  if (!report?.fix) return null;

  const { isInstalledByReporter, versionCode } = report.fix;
  const stage = isInstalledByReporter ? 'installed' : 'notInstalled';
  return (
    <Notice
      tone={isInstalledByReporter ? 'warning' : 'info'}
      icon={Wrench}
      message={t(`retest.${stage}.message`, { title: report.title, versionCode })}
      emphasis={report.title}
      action={{
        label: t(`retest.${stage}.action`),
        onPress: () => router.push(`/reports/${report.id}`),
      }}
    />
  );
}
