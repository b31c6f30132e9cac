import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components';

import { openAbuseReport } from '../abuse-report-route';

/** Tells moderators that the package id of the app with `appId` belongs to the member. */
export function PackageClaimButton({ appId }: { appId: string }) {
  const { t } = useTranslation('safety');
  return (
    <Button
      variant="outline"
      icon={Flag}
      label={t('menu.claimPackageId')}
      onPress={() =>
        openAbuseReport({ subjectType: 'app', subjectId: appId, category: 'package_id_claim' })
      }
    />
  );
}
