import type { PropsWithChildren } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useTheme } from '@/shared/theme';

import { SnackbarHost } from './snackbar';

interface ModalOverlayProps extends PropsWithChildren {
  visible: boolean;
  /** Called by the Android back button and by a tap on the backdrop. */
  onClose: () => void;
  label: string;
  position: 'center' | 'flex-end';
}

/** The native modal window under sheets and dialogs. It confines screen reader focus. */
export function ModalOverlay({ visible, onClose, label, position, children }: ModalOverlayProps) {
  const { colors } = useTheme();
  if (!visible) return null;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: position }}
      >
        {children}
      </KeyboardAvoidingView>
      <SnackbarHost />
    </Modal>
  );
}
