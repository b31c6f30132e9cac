import { useTranslation } from 'react-i18next';

import { ASSIGNMENT_STATE_TONES } from '@/features/testing';
import type { Assignment } from '@/shared/api';
import {
  AppIcon,
  Column,
  DailyProgressBar,
  Row,
  StatusChip,
  Text,
  TextColumn,
} from '@/shared/components';
import { useFormatAppName, useFormatters } from '@/shared/i18n';

const APP_ICON_SIZE = 40;

/** The app, why the test is flagged or dropped, and the tester's days. */
export function AssignmentEvidence({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('admin');
  const formatAppName = useFormatAppName();
  const { formatTimeLeft } = useFormatters();
  const { app, state, flag, dropReason, days, countedDayCount } = assignment;
  const reason = flag?.reason ?? dropReason;
  const facts = [
    reason && t(`assignment.reason.${reason}`),
    t('assignment.countedDays', { count: countedDayCount }),
  ];
  return (
    <Column>
      <Row wrap>
        <AppIcon app={app} size={APP_ICON_SIZE} />
        <TextColumn>
          <Row wrap justify="space-between" gap="xs">
            <Text weight="semibold">{formatAppName(app)}</Text>

            <StatusChip
              tone={ASSIGNMENT_STATE_TONES[state]}
              label={flag ? formatTimeLeft(flag.dropAt) : t(`assignment.state.${state}`)}
            />
          </Row>
          <Text variant="caption" color="textSecondary">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </TextColumn>
      </Row>
      {assignment.joinedAt && <DailyProgressBar days={days} />}
    </Column>
  );
}
