import { useTranslation } from 'react-i18next';

import type { ModerationAction } from '@/shared/api';
import { Column, IconTile, Row, Text, useMemberLabels } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { ACTION_APPEARANCE } from '../appearance';

/** One entry of the audit log: what was done to whom, why, by whom and when. */
export function ActionSummary({ action }: { action: ModerationAction }) {
  const { t } = useTranslation('admin');
  const { formatName } = useMemberLabels();
  const { formatDateTime } = useFormatters();
  const name = formatName(action.member);
  return (
    <Row align="flex-start">
      <IconTile {...ACTION_APPEARANCE[action.type]} />
      <Column fill gap="xs">
        <Column gap="none">
          <Text variant="cardTitle">{t(`action.${action.type}.done`)}</Text>
          <Text variant="caption" weight="medium">
            {action.appName ? t('assignment.subject', { name, app: action.appName }) : name}
          </Text>
        </Column>
        <Text variant="caption">{action.reason ?? t('log.erasedReason')}</Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {t('log.byline', {
            name: formatName(action.moderator),
            time: formatDateTime(action.createdAt),
          })}
        </Text>
      </Column>
    </Row>
  );
}
