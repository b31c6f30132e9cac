import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components';
import { useServices } from '@/shared/services';

import {
  useNotificationPermission,
  useRequestPermission,
} from '../hooks/use-notification-permission';

/** Says that notifications are off, with the way to turn them on. Renders nothing when they are on. */
export function PermissionNotice() {
  const { t } = useTranslation('notifications');
  const { openSettings } = useServices();
  const permission = useNotificationPermission();
  const request = useRequestPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('permission.notice.title')}
      message={t(`permission.notice.${permission}`)}
      action={
        permission === 'denied'
          ? { label: t('permission.openSettings'), onPress: () => void openSettings() }
          : { label: t('permission.allow'), onPress: request.mutate, loading: request.isPending }
      }
    />
  );
}
