import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, FIXED_BAR_MAX_FONT_SCALE, spacing } from '@/shared/theme';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { BottomPaddingContext, ScrollBody, type ScreenBodyProps } from './screen-body';
import { ScreenFrame } from './screen-frame';
import { Text } from './text';

/** How far the touch target of an `IconButton` extends beyond its border. */
const ICON_BUTTON_INSET = 3;

/** Goes back, or to the start when a link opened the app on this screen. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface StackScreenProps extends ScreenBodyProps {
  /** Without a title and with `onBack={null}`, the screen has no header. */
  title?: string;
  subtitle?: string;
  /** Replaces the back button's action. `null` removes the button. */
  onBack?: (() => void) | null;
  /** Shown at the end of the header, such as an `ActionMenu` or `IconButton`. */
  right?: ReactNode;
  /** A `StatusChip` at the end of the header, aligned with the page's margin. */
  status?: ReactNode;
  /** The main actions. They stay visible, above the keyboard when it is open. */
  footer?: ReactNode;
  /** Without a footer: the height below the focused field that must also clear the keyboard. */
  keyboardClearance?: number;
  /** A change of this value, such as a form's step, scrolls a `scroll` body to its start. */
  scrollResetKey?: string;
}

/** The shell of every screen that is not a tab. */
export function StackScreen({
  title,
  subtitle,
  onBack = navigateBack,
  right,
  status,
  footer,
  keyboardClearance,
  scrollResetKey,
  body,
  onRefresh,
  children,
}: StackScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  const footerBar = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <ScreenFrame>
      {(title !== undefined || onBack) && (
        <Row gap="sm" style={styles.header}>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              variant="square"
              label={t('actions.back')}
              onPress={onBack}
            />
          )}
          <Column fill gap="none">
            {title ? (
              <Text
                role="heading"
                variant="section"
                numberOfLines={2}
                maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
              >
                {title}
              </Text>
            ) : null}
            {subtitle ? (
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
              >
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {right}
          {status ? <View style={styles.status}>{status}</View> : null}
        </Row>
      )}
      <BottomPaddingContext value={footer ? spacing.lg : insets.bottom + spacing.xxl}>
        {body === 'list' ? (
          // The keyboard covers the bottom inset, which the footer already leaves free.
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.fill}
          >
            <View style={styles.fill}>{children}</View>
            {footerBar}
          </KeyboardAvoidingView>
        ) : (
          <>
            <ScrollBody
              scrollResetKey={scrollResetKey}
              onRefresh={onRefresh}
              keyboardClearance={footer ? footerHeight : keyboardClearance}
            >
              {children}
            </ScrollBody>
            <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerBar}</KeyboardStickyView>
          </>
        )}
      </BottomPaddingContext>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  header: {
    paddingHorizontal: spacing.lg - ICON_BUTTON_INSET,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  status: { marginRight: ICON_BUTTON_INSET },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
