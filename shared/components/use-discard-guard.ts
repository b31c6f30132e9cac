import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from './confirm-dialog';

/**
 * Asks before the screen closes while `hasUnsavedChanges`. Returns `allowLeaving`, which a
 * successful save calls before it navigates away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: t('discardChanges.title'),
        message: t('discardChanges.message'),
        confirmLabel: t('discardChanges.confirm'),
        cancelLabel: t('discardChanges.cancel'),
        destructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
