import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppIcon, Column, REQUIRED_DAY_COUNT, Row, Text } from '@/shared/components';

import type { TodayItem } from '../today';
import { TodayChip } from './assignment-chips';

/** At a large font scale, the chip moves to its own line instead of narrowing the name further. */
const MIN_NAME_WIDTH = 100;

interface AssignmentHeadingProps {
  item: TodayItem;
  showsCredits: boolean;
}

export function AssignmentHeading({ item, showsCredits }: AssignmentHeadingProps) {
  const { t } = useTranslation(['testing', 'common']);
  const { fontScale } = useWindowDimensions();
  const { app, dayNumber, countedDayCount } = item.assignment;

  function formatCaption(): string {
    if (item.status === 'setup') return t('caption.notStarted');
    if (item.status === 'ended') return t('caption.countedDays', { count: countedDayCount });
    // A queued first Session has not started the server's day count yet.
    const day = t('caption.day', { day: Math.max(dayNumber, 1), total: REQUIRED_DAY_COUNT });
    if (item.status !== 'done') return day;
    if (item.hasQueuedSession) return t('caption.queued', { day });
    return showsCredits ? t('caption.credited', { day }) : day;
  }

  return (
    <Row wrap>
      <AppIcon app={app} />
      <Column fill gap="none" style={{ minWidth: MIN_NAME_WIDTH * fontScale }}>
        <Text variant="cardTitle" numberOfLines={2}>
          {app.name || t('common:deletedApp')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatCaption()}
        </Text>
      </Column>
      <TodayChip item={item} />
    </Row>
  );
}
