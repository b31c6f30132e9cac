import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { i18n } from '@/shared/i18n';

import { confirm } from './confirm-dialog';

/** Asks whether to discard unsaved input. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('discardChanges.title'),
    message: i18n.t('discardChanges.message'),
    confirmLabel: i18n.t('discardChanges.confirm'),
    cancelLabel: i18n.t('discardChanges.cancel'),
    destructive: true,
  });
}

/**
 * Asks before the screen closes while `hasUnsavedChanges`. Returns `allowLeaving`, which a
 * successful save calls before it navigates away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave = isLeavingAllowed.current || (await confirmDiscard());
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
