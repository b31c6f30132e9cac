import type { ModerationCase } from '@/shared/api';
import { Column, IconTile, Row, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { CASE_APPEARANCE } from '../appearance';
import { useCaseLabels } from '../hooks/use-case-labels';

export function CaseHeading({ item }: { item: ModerationCase }) {
  const { formatRelativeTime } = useFormatters();
  const { formatCaseTitle, formatCaseSubject } = useCaseLabels();
  return (
    <Row>
      <IconTile {...CASE_APPEARANCE[item.kind]} />
      <Column fill gap="none">
        <Row justify="space-between" gap="sm">
          <Column fill>
            <Text variant="cardTitle">{formatCaseTitle(item)}</Text>
          </Column>
          <Text variant="label" weight="regular" color="textSecondary">
            {formatRelativeTime(item.createdAt)}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {formatCaseSubject(item)}
        </Text>
      </Column>
    </Row>
  );
}
