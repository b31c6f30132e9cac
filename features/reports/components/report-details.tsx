import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { ReportConversation } from '@/features/messages';
import type { BugReport } from '@/shared/api';
import { Card, Column, MemberLine, Notice, Row, StatusChip, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { useAuthSession } from '@/shared/runtime';

import { TYPE_APPEARANCE } from '../appearance';
import { useMarkReportRead } from '../queries';
import { DeviceFactsPanel } from './device-facts-panel';
import { FixCard } from './fix-card';
import { ReportStatusChip } from './report-status-chip';
import { ScreenshotGrid } from './screenshot-grid';

/** A report as its reporter, the app's owner or a moderator reads it. */
export function ReportDetails({ report }: { report: BugReport }) {
  const { t } = useTranslation('reports');
  const { formatDateTime } = useFormatters();
  const memberId = useAuthSession()?.memberId;
  useMarkReportRead(report);

  const { type, reporter, fix, disputeState } = report;
  const isReporter = memberId === reporter.id;
  const images = report.images.map(({ width, height, ...urls }) => ({
    ...urls,
    size: { width, height },
  }));

  return (
    <>
      {disputeState && (
        <Notice
          tone={disputeState === 'upheld' ? 'error' : 'info'}
          icon={ShieldAlert}
          message={t(`dispute.${disputeState}`)}
        />
      )}
      {fix && <FixCard report={report} fix={fix} isReporter={isReporter} />}
      <Card>
        <Row gap="sm" wrap>
          <StatusChip icon={TYPE_APPEARANCE[type].icon} label={t(`type.${type}`)} />
          <ReportStatusChip report={report} />
        </Row>
        <Column gap="xs">
          <Text role="heading" variant="section" selectable>
            {report.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(report.createdAt)}
          </Text>
        </Column>
        {report.steps ? <Text selectable>{report.steps}</Text> : null}
        {images.length > 0 && <ScreenshotGrid images={images} />}
        <DeviceFactsPanel title={t('device.reportedOn')} facts={report} />
        {!isReporter && (
          <MemberLine member={reporter} onPress={() => router.push(`/members/${reporter.id}`)} />
        )}
      </Card>
      {(isReporter || memberId === report.ownerId) && <ReportConversation report={report} />}
    </>
  );
}
