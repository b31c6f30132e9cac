import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TesterEngagement } from '@/shared/api';
import { Button, Column, DailyProgressBar, Row, Text, useMemberLabels } from '@/shared/components';
import { useIsLargeFontScale } from '@/shared/theme';

/** An app's capacity, which only external testers can exceed. */
const COLLAPSED_ROW_COUNT = 20;

/** One row per tester, one cell per day of that tester's own test. */
export function EngagementGrid({ testers }: { testers: TesterEngagement[] }) {
  const { t } = useTranslation('readiness');
  const { formatName } = useMemberLabels();
  const isLargeFontScale = useIsLargeFontScale();
  const [isExpanded, setIsExpanded] = useState(false);
  if (testers.length === 0) return null;

  return (
    <Column gap="xs">
      {(isExpanded ? testers : testers.slice(0, COLLAPSED_ROW_COUNT)).map((tester) => (
        <Row key={tester.assignmentId} wrap gap="xs">
          <Text
            variant="label"
            weight="regular"
            numberOfLines={1}
            style={isLargeFontScale ? styles.nameAboveDays : styles.name}
          >
            {formatName(tester)}
          </Text>
          <View style={styles.days}>
            <DailyProgressBar days={tester.days} />
          </View>
          <Text
            aria-hidden
            variant="label"
            color="textSecondary"
            align="right"
            style={styles.count}
          >
            {tester.countedDayCount}
          </Text>
        </Row>
      ))}
      {testers.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          label={
            isExpanded ? t('grid.showFewer') : t('grid.showAll', { testerCount: testers.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { width: '22%' },
  nameAboveDays: { width: '100%' },
  days: { flexGrow: 1, flexBasis: '50%' },
  count: { minWidth: '7%' },
});
