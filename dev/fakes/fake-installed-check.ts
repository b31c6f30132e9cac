import type { InstalledCheck } from '@/shared/services';

import type { PhoneStore } from './phone-state';

export function createFakeInstalledCheck(phone: PhoneStore): InstalledCheck {
  function getStatus(packageId: string) {
    const { packages, defaultInstallStatus } = phone.getState();
    return packages[packageId] ?? defaultInstallStatus;
  }

  return {
    check: async (packageId) => getStatus(packageId),

    async launch(packageId) {
      const { unlaunchablePackageIds, launchedPackageIds } = phone.getState();
      if (getStatus(packageId).status === 'missing') return false;
      if (unlaunchablePackageIds.includes(packageId)) return false;
      phone.setState({ launchedPackageIds: [...launchedPackageIds, packageId] });
      return true;
    },
  };
}
