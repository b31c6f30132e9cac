import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import type { BugReport, BugReportFix } from '@/shared/api';
import {
  Button,
  Card,
  Column,
  IconTile,
  Row,
  Text,
  useMemberLabels,
  useOpenUrl,
} from '@/shared/components';
import { useAssignment } from '@/shared/queries';

interface FixCardProps {
  report: BugReport;
  fix: BugReportFix;
  isReporter: boolean;
}

/** The fix, and what has to happen before it counts as verified. */
export function FixCard({ report, fix, isReporter }: FixCardProps) {
  const { t } = useTranslation('reports');
  const { formatName } = useMemberLabels();
  const isVerified = report.status === 'verified';
  const unverifiedStage = fix.isInstalledByReporter ? 'installed' : 'notInstalled';
  const stage = isVerified ? 'verified' : unverifiedStage;
  const tone = isVerified ? 'success' : 'primary';

  return (
    <Card tone={tone}>
      <Row align="flex-start">
        <IconTile icon={isVerified ? CircleCheck : Wrench} tone={tone} />
        <Column fill gap="none">
          <Text role="heading" variant="cardTitle">
            {t('fix.heading', { versionCode: fix.versionCode })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isReporter
              ? t(`fix.reporter.${stage}`)
              : t(`fix.owner.${stage}`, { name: formatName(report.reporter) })}
          </Text>
        </Column>
      </Row>
      {fix.note ? (
        <Card variant="inset">
          <Text selectable variant="caption">
            {fix.note}
          </Text>
        </Card>
      ) : null}
      {isReporter && stage === 'notInstalled' && (
        <UpdateButton assignmentId={report.assignmentId} />
      )}
    </Card>
  );
}

function UpdateButton({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation('reports');
  const openUrl = useOpenUrl();
  const storeUrl = useAssignment(assignmentId).data?.storeUrl;
  if (!storeUrl) return null;
  return (
    <Button
      variant="outline"
      icon={Download}
      label={t('fix.update')}
      onPress={() => openUrl(storeUrl)}
    />
  );
}
