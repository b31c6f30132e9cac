import { useTranslation } from 'react-i18next';

import { AppIcon, Column, REQUIRED_DAY_COUNT, Row, Text } from '@/shared/components';
import { useFormatAppName } from '@/shared/i18n';
import { useIsLargeFontScale } from '@/shared/theme';

import type { TodayItem } from '../today';
import { TodayChip } from './assignment-chips';

/** A longer name takes the full width, and the chip joins the caption. */
const MAX_INLINE_NAME_LENGTH = 20;

interface AssignmentHeadingProps {
  item: TodayItem;
  showsCredits: boolean;
}

export function AssignmentHeading({ item, showsCredits }: AssignmentHeadingProps) {
  const { t } = useTranslation('testing');
  const formatAppName = useFormatAppName();
  const isLargeFontScale = useIsLargeFontScale();
  const { app, dayNumber, countedDayCount } = item.assignment;
  const isChipInline = app.name.length <= MAX_INLINE_NAME_LENGTH && !isLargeFontScale;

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
    <Row align={isChipInline ? 'center' : 'flex-start'}>
      <AppIcon app={app} />
      <Column fill gap={isChipInline ? 'none' : 'xs'}>
        <Text variant="cardTitle" numberOfLines={2}>
          {formatAppName(app)}
        </Text>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="caption" color="textSecondary">
            {formatCaption()}
          </Text>
          {!isChipInline && <TodayChip item={item} />}
        </Row>
      </Column>
      {isChipInline && <TodayChip item={item} />}
    </Row>
  );
}
