import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import type { BugReport } from '@/shared/api';
import { Card, Row, StatusChip, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { ReportHeading } from './report-heading';
import { ReportStatusChip } from './report-status-chip';

interface ReportCardProps {
  report: BugReport;
  /** The reporter's name in an app's list, and the app's name in the member's own. */
  source: string;
}

export function ReportCard({ report, source }: ReportCardProps) {
  const { t } = useTranslation('reports');
  const { formatRelativeTime } = useFormatters();
  const { type, images, unreadMessageCount } = report;
  const isRetestDue =
    report.allowedStatuses.includes('verified') && report.fix?.isInstalledByReporter;
  const caption = [t(`shortType.${type}`), source, formatRelativeTime(report.createdAt)];

  return (
    <Card
      tone={report.isUnread ? 'primary' : undefined}
      onPress={() => router.push(`/reports/${report.id}`)}
    >
      <ReportHeading type={type} title={report.title} caption={caption.join(t('separator'))} />
      {report.steps ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {report.steps.split(/\s*\n\s*/).join(t('separator'))}
        </Text>
      ) : null}
      <Row gap="sm" wrap>
        {report.isUnread && <StatusChip tone="primary" label={t('unread')} />}
        <ReportStatusChip report={report} />
        {isRetestDue && <StatusChip tone="warning" icon={RotateCw} label={t('retest.due')} />}
        {images.length > 0 && (
          <StatusChip icon={Images} label={t('screenshots.count', { count: images.length })} />
        )}
        {unreadMessageCount > 0 && (
          <StatusChip
            tone="primary"
            icon={MessageCircle}
            label={t('unreadMessages', { count: unreadMessageCount })}
          />
        )}
      </Row>
    </Card>
  );
}
