import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportMessageButton } from '@/features/safety';
import type { Message } from '@/shared/api';
import { Icon, Text, Touchable } from '@/shared/components';
import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';

interface MessageBubbleProps {
  message: Message;
  /** The other member's name, which screen readers announce before a received message. */
  counterpartName: string;
  time: string;
  showsReportLink?: boolean;
}

export function MessageBubble({
  message,
  counterpartName,
  time,
  showsReportLink = false,
}: MessageBubbleProps) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { report, isOwn, text } = message;
  const textColor = isOwn ? 'onPrimary' : 'text';

  return (
    <View style={[styles.container, isOwn && styles.ownContainer]}>
      <View style={[styles.line, isOwn && styles.ownLine]}>
        <View style={[styles.bubble, isOwn ? styles.own : styles.received]}>
          {showsReportLink && report && (
            <Touchable
              role="link"
              aria-label={t('openReport', { title: report.title })}
              onPress={() => router.navigate(`/reports/${report.id}`)}
              style={styles.reportLink}
            >
              <Icon icon={FileText} color="primary" size={sizes.iconSmall} />
              <Text variant="caption" weight="medium" color="primary" numberOfLines={2}>
                {report.title}
              </Text>
            </Touchable>
          )}
          <Text
            selectable
            color={textColor}
            accessibilityLabel={t('messageLabel', {
              name: isOwn ? t('you') : counterpartName,
              text,
            })}
          >
            {text}
          </Text>
        </View>
        {!isOwn && <ReportMessageButton messageId={message.id} />}
      </View>
      <Text variant="label" weight="regular" color="textSecondary" style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'flex-start', gap: spacing.xs },
  ownContainer: { alignItems: 'flex-end' },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  ownLine: { justifyContent: 'flex-end' },
  bubble: {
    flexShrink: 1,
    maxWidth: '85%',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  own: {
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  received: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  reportLink: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  time: { paddingHorizontal: spacing.xs },
}));
