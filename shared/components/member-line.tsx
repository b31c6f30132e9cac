import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MemberSummary } from '@/shared/api';
import { sizes, spacing } from '@/shared/theme';

import { Avatar } from './avatar';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** Returns the functions that describe a member in words, for layouts other than `MemberLine`. */
export function useMemberLabels() {
  const { t } = useTranslation();

  function formatName(member: Pick<MemberSummary, 'displayName'>): string {
    return member.displayName || t('member.deleted');
  }

  function formatRank(member: MemberSummary): string {
    return t('member.rank', { rank: member.rank });
  }

  /** "Finished 18 of 18 tests", or "New member". */
  function formatCompletionRate({ completedTestCount, endedTestCount }: MemberSummary): string {
    if (endedTestCount === 0) return t('member.new');
    return t('member.completion', { completedCount: completedTestCount, count: endedTestCount });
  }

  /** The rank and the completion rate. */
  function formatStanding(member: MemberSummary): string {
    return t('member.standing', {
      rank: formatRank(member),
      completion: formatCompletionRate(member),
    });
  }

  return { formatName, formatRank, formatCompletionRate, formatStanding };
}

interface MemberLineProps {
  member: MemberSummary;
  /** Shown at the end of the name's line, such as a `StatusChip`. Not a control. */
  trailing?: ReactNode;
  /** Ignored for a deleted member, who has no profile to open. */
  onPress?: () => void;
}

/** A member's avatar, name, rank and completion rate. */
export function MemberLine({ member, trailing, onPress }: MemberLineProps) {
  const { formatName, formatStanding } = useMemberLabels();
  const isDeleted = member.displayName === '';
  const content = (
    <>
      <Avatar name={member.displayName} />
      <Column fill gap="none">
        <Row wrap justify="space-between" gap="xs">
          <Text variant="cardTitle">{formatName(member)}</Text>
          {trailing}
        </Row>
        {!isDeleted && (
          <Text variant="caption" color="textSecondary">
            {formatStanding(member)}
          </Text>
        )}
      </Column>
    </>
  );
  if (!onPress || isDeleted) return <Row>{content}</Row>;
  return (
    <Touchable onPress={() => onPress()} style={styles.pressable}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pressable: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
