import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AssignmentStateChip, useTesterNote } from '@/features/testing';
import type { Assignment } from '@/shared/api';
import {
  Avatar,
  Column,
  DailyProgressBar,
  Row,
  StatusChip,
  Text,
  Touchable,
  useMemberLabels,
} from '@/shared/components';
import { sizes, spacing } from '@/shared/theme';

const AVATAR_SIZE = 36;
const MIN_NAME_WIDTH = 80;

export function TesterRow({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('my-app');
  const { formatName } = useMemberLabels();
  const { fontScale } = useWindowDimensions();
  const note = useTesterNote(assignment);
  const { id, tester, joinedAt, days, unreadMessageCount = 0 } = assignment;

  return (
    <Touchable onPress={() => router.push(`/assignments/${id}`)} style={styles.row}>
      <Avatar name={tester.displayName} size={AVATAR_SIZE} />
      <Column fill gap="xs">
        <Row wrap gap="sm">
          <Column fill style={{ minWidth: MIN_NAME_WIDTH * fontScale }}>
            <Text weight="medium" numberOfLines={1}>
              {formatName(tester)}
            </Text>
          </Column>
          <AssignmentStateChip assignment={assignment} />
        </Row>
        {joinedAt && <DailyProgressBar days={days} size="small" />}
        {note && (
          <Text variant="caption" color={note.tone === 'info' ? 'textSecondary' : note.tone}>
            {note.message}
          </Text>
        )}
        {unreadMessageCount > 0 && (
          <StatusChip
            tone="primary"
            icon={MessageCircle}
            label={t('testers.unreadMessages', { count: unreadMessageCount })}
          />
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
