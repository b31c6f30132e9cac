import type { BugReportType } from '@/shared/api';
import { Column, IconTile, Row, Text } from '@/shared/components';
import { useIsLargeFontScale } from '@/shared/theme';

import { TYPE_APPEARANCE } from '../appearance';

interface ReportHeadingProps {
  type: BugReportType;
  title: string;
  caption: string;
}

/** The top of a report's card in a list. */
export function ReportHeading({ type, title, caption }: ReportHeadingProps) {
  const isLargeFontScale = useIsLargeFontScale();
  return (
    <Row align="flex-start">
      {!isLargeFontScale && <IconTile {...TYPE_APPEARANCE[type]} />}
      <Column fill gap="none">
        <Text variant="cardTitle" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}
