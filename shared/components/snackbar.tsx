import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';

import { useProblemMessages } from '@/shared/i18n';
import { radius, sizes, spacing } from '@/shared/theme';

import { Text } from './text';

const DISPLAY_DURATION_MS = 5000;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarState {
  current: { id: number; message: string; action?: SnackbarAction } | null;
  /** Mounted hosts in mount order. Only the last one renders: a modal covers those before it. */
  hostIds: string[];
}

const useSnackbarStore = create<SnackbarState>(() => ({ current: null, hostIds: [] }));

/** Shows a short confirmation, replacing the previous one. */
export function showSnackbar(message: string, action?: SnackbarAction) {
  useSnackbarStore.setState(({ current }) => ({
    current: { id: (current?.id ?? 0) + 1, message, action },
  }));
}

/** Returns a mutation's `onError` handler, which explains the failure in a snackbar. */
export function useShowError() {
  const { getErrorMessage } = useProblemMessages();
  return (error: unknown) => showSnackbar(getErrorMessage(error));
}

function dismissSnackbar() {
  useSnackbarStore.setState({ current: null });
}

function registerHost(hostId: string) {
  useSnackbarStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return function unregisterHost() {
    const hostIds = useSnackbarStore.getState().hostIds.filter((id) => id !== hostId);
    useSnackbarStore.setState({ hostIds });
    if (hostIds.length === 0) dismissSnackbar();
  };
}

export function SnackbarHost() {
  const hostId = useId();
  const { current, hostIds } = useSnackbarStore();
  useEffect(() => registerHost(hostId), [hostId]);

  if (current === null || hostIds.at(-1) !== hostId) return null;
  return (
    <KeyboardStickyView style={styles.container}>
      <Snackbar
        key={current.id}
        visible
        action={current.action}
        duration={DISPLAY_DURATION_MS}
        onDismiss={dismissSnackbar}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        <Text variant="caption" weight="medium" color="onInverseSurface">
          {current.message}
        </Text>
      </Snackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  wrapper: { bottom: sizes.tabBarClearance },
  snackbar: { marginHorizontal: spacing.lg, marginBottom: 0, borderRadius: radius.control },
});
