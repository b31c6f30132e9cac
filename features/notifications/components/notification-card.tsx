import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification } from '@/shared/api';
import { Card, Column, IconTile, Row, Text } from '@/shared/components';
import { createThemedStyles, radius, spacing } from '@/shared/theme';

import { NOTIFICATION_TYPES } from '../notification-types';

interface NotificationCardProps {
  notification: Notification;
  title: string;
  body: string;
  time: string;
  onPress: () => void;
}

export function NotificationCard(props: NotificationCardProps) {
  const { notification, title, body, time, onPress } = props;
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { icon, tone } = NOTIFICATION_TYPES[notification.type];
  const { isRead } = notification;
  const label = [!isRead && t('inbox.unread'), title, body, time].filter(Boolean).join(', ');

  return (
    <Card aria-label={label} onPress={onPress} style={isRead && styles.read}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={isRead ? 'neutral' : tone} />
        <Column fill gap="xs">
          <Row gap="sm" align="flex-start" justify="space-between">
            <Text weight={isRead ? 'medium' : 'semibold'}>{title}</Text>
            {!isRead && <View style={styles.dot} />}
          </Row>
          <Text
            variant="caption"
            color={isRead ? 'textSecondary' : 'text'}
            emphasis={notification.appName}
          >
            {body}
          </Text>
          <Text variant="label" color={isRead ? 'textSecondary' : 'primary'}>
            {time}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  read: { backgroundColor: colors.background, boxShadow: [] },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
