import { useEffect, useState } from 'react';

import type { Assignment, BugReport } from '@/shared/api';
import { useMe } from '@/shared/runtime';
import { useServices } from '@/shared/services';

export type DeviceFacts = Pick<BugReport, 'deviceModel' | 'androidVersion' | 'versionCode'>;

/** The facts to attach. Without consent to installed checks, the version is the last Session's. */
export function useDeviceFacts(assignment: Assignment): DeviceFacts {
  const { installedCheck, getDeviceInfo } = useServices();
  const hasConsent = useMe().data?.installCheckConsent;
  const [installedVersionCode, setInstalledVersionCode] = useState<number>();
  const { packageId } = assignment.app;

  useEffect(() => {
    if (!hasConsent) return;
    void installedCheck.check(packageId).then((result) => {
      if (result.status === 'installed') setInstalledVersionCode(result.versionCode);
    });
  }, [hasConsent, installedCheck, packageId]);

  const { model, androidVersion } = getDeviceInfo();
  return {
    deviceModel: model,
    androidVersion,
    versionCode: installedVersionCode ?? assignment.versionCode,
  };
}
