import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { createThemedStyles, radius, spacing } from '@/shared/theme';

import { Button } from './button';
import { Column } from './layout';
import { ModalOverlay } from './modal-overlay';
import { Text } from './text';

interface ConfirmOptions {
  title: string;
  message: string;
  /** Names the action, such as "Archive app". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({ request: null }));

function settleRequest(isConfirmed: boolean) {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

function cancelRequest() {
  settleRequest(false);
}

/** Asks a question in a dialog. Resolves to `false` when it is cancelled, dismissed or replaced. */
export function confirm(options: ConfirmOptions): Promise<boolean> {
  cancelRequest();
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

export function ConfirmDialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const request = useConfirmStore((state) => state.request);
  useEffect(() => cancelRequest, []);

  if (request === null) return null;
  return (
    <ModalOverlay visible onClose={cancelRequest} label={request.title} position="center">
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="section">
            {request.title}
          </Text>
          <Text color="textSecondary">{request.message}</Text>
        </ScrollView>
        <Column gap="sm">
          <Button
            label={request.confirmLabel}
            variant={request.destructive ? 'destructive' : 'primary'}
            onPress={() => settleRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={cancelRequest}
          />
        </Column>
      </View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  dialog: {
    maxHeight: '85%',
    gap: spacing.xl,
    marginHorizontal: spacing.xxl,
    padding: spacing.xxl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm },
}));
