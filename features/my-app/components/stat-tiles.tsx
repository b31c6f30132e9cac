import { router } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import type { AppOverview } from '@/shared/api';
import { Row, StatTile } from '@/shared/components';

export function StatTiles({ overview }: { overview: AppOverview }) {
  const { t } = useTranslation('my-app');
  const { app, openedTodayCount, activeCount, reportCount = 0, unreadReportCount = 0 } = overview;
  const hasUnread = unreadReportCount > 0;
  return (
    <Row wrap align="stretch">
      {activeCount > 0 && (
        <StatTile
          icon={CircleCheck}
          value={`${openedTodayCount}/${activeCount}`}
          label={t('stats.openedToday')}
          onPress={() => router.push(`/my-apps/${app.id}/testers`)}
        />
      )}
      <StatTile
        icon={Bug}
        tone={hasUnread ? 'warning' : undefined}
        value={hasUnread ? t('stats.unread', { unreadCount: unreadReportCount }) : reportCount}
        label={t(hasUnread ? 'stats.ofReports' : 'stats.reports', { count: reportCount })}
        onPress={() => router.push(`/my-apps/${app.id}/reports`)}
        hasChevron={activeCount === 0}
      />
    </Row>
  );
}
