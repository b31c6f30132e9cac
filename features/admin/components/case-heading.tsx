import type { ModerationCase } from '@/shared/api';
import { IconTile, Row, Text, TextColumn } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { CASE_APPEARANCE } from '../appearance';
import { useCaseLabels } from '../hooks/use-case-labels';

export function CaseHeading({ item }: { item: ModerationCase }) {
  const { formatRelativeTime } = useFormatters();
  const { formatCaseTitle, formatCaseSubject } = useCaseLabels();
  return (
    <Row wrap>
      <IconTile {...CASE_APPEARANCE[item.kind]} />
      <TextColumn>
        <Row wrap justify="space-between" gap="xs">
          <Text variant="cardTitle">{formatCaseTitle(item)}</Text>

          <Text variant="label" weight="regular" color="textSecondary">
            {formatRelativeTime(item.createdAt)}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {formatCaseSubject(item)}
        </Text>
      </TextColumn>
    </Row>
  );
}
