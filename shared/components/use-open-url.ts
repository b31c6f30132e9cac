import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';

import { useCopyText } from './copy-field';
import { showSnackbar } from './snackbar';

/** Returns a function that opens a URL in another app, and offers to copy it when none can. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const services = useServices();
  const copyText = useCopyText();
  return function openUrl(url: string) {
    services.openUrl(url).catch(() => {
      showSnackbar(t('link.failed'), { label: t('link.copy'), onPress: () => void copyText(url) });
    });
  };
}
