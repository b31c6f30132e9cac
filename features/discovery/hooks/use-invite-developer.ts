import { applicationId } from 'expo-application';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/shared/components';
import { useServices } from '@/shared/services';

const DOZEN_LISTING_URL = `https://play.google.com/store/apps/details?id=${applicationId}`;

/** Returns a function that opens the share sheet with an invitation to Dozen itself. */
export function useInviteDeveloper() {
  const { t } = useTranslation('discovery');
  const { share } = useServices();
  const showError = useShowError();
  return function inviteDeveloper() {
    share(t('inviteDeveloper.shareMessage', { url: DOZEN_LISTING_URL })).catch(showError);
  };
}
