import type { BugReportType } from '@/shared/api';
import { Column, IconTile, Row, Text } from '@/shared/components';

import { TYPE_APPEARANCE } from '../appearance';

interface ReportHeadingProps {
  type: BugReportType;
  title: string;
  caption: string;
}

/** The top of a report's card in a list. */
export function ReportHeading({ type, title, caption }: ReportHeadingProps) {
  return (
    <Row align="flex-start">
      <IconTile {...TYPE_APPEARANCE[type]} />
      <Column fill gap="none">
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}
