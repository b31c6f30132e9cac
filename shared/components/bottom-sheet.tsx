import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, FIXED_BAR_MAX_FONT_SCALE, radius, spacing } from '@/shared/theme';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { ModalOverlay } from './modal-overlay';
import { Text } from './text';

interface BottomSheetProps extends PropsWithChildren {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Buttons that stay visible below the body. */
  footer?: ReactNode;
  /** `list` gives the sheet its full height and leaves scrolling to a list in `children`. */
  body?: 'scroll' | 'list';
}

export function BottomSheet({
  visible,
  onClose,
  title,
  footer,
  body = 'scroll',
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalOverlay visible={visible} onClose={onClose} label={title} position="flex-end">
      <View
        style={[
          styles.sheet,
          body === 'list' && styles.fullHeight,
          { marginTop: insets.top + spacing.xxxl, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text role="heading" variant="section" maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
            {title}
          </Text>
          <IconButton icon={X} variant="circle" label={t('actions.close')} onPress={onClose} />
        </Row>
        {body === 'list' ? (
          <Column fill style={styles.content}>
            {children}
          </Column>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: { paddingLeft: spacing.xl, paddingRight: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
}));
