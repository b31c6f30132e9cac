import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMe } from '@/shared/runtime';
import {
  createThemedStyles,
  FIXED_BAR_MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from '@/shared/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { BottomPaddingContext, ScrollBody, type ScreenBodyProps } from './screen-body';
import { ScreenFrame } from './screen-frame';
import { Text } from './text';
import { Touchable } from './touchable';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: 1 | 2;
}

/** The shell of a tab: its title, the credit balance and the inbox, above a body clear of the tab bar. */
export function TabScreen({
  title,
  subtitle,
  subtitleLineCount = 2,
  body,
  onRefresh,
  children,
}: TabScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { data: member } = useMe();
  const unreadCount = member?.unreadNotificationCount ?? 0;

  return (
    <ScreenFrame>
      <Row gap="xs" style={styles.header}>
        <Column fill gap="none">
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={subtitleLineCount}
              maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {member && !member.isExternalOnly && <CreditBalance credits={member.credits} />}
        <IconButton
          icon={Bell}
          variant="circle"
          label={
            unreadCount > 0 ? t('header.inboxUnread', { count: unreadCount }) : t('header.inbox')
          }
          hasDot={unreadCount > 0}
          onPress={() => router.push('/inbox')}
        />
      </Row>
      <BottomPaddingContext value={insets.bottom + sizes.tabBarClearance + spacing.lg}>
        {body === 'list' ? children : <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody>}
      </BottomPaddingContext>
    </ScreenFrame>
  );
}

function CreditBalance({ credits }: { credits: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('header.credits', { count: credits })}
      onPress={() => router.push('/credits')}
      style={styles.balanceTarget}
    >
      <View style={styles.balance}>
        <Icon icon={Coins} color="accent" size={sizes.iconSmall} />
        <Text weight="semibold" maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
          {credits}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  balanceTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  balance: {
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
