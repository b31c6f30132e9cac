import { installedCheckModule } from '@/modules/installed-check';

import type { InstalledCheck } from '../installed-check';

export const installedCheck: InstalledCheck = {
  async check(packageId) {
    try {
      const installedPackage = await installedCheckModule.getPackageAsync(packageId);
      if (!installedPackage) return { status: 'missing' };
      return {
        status: 'installed',
        versionCode: installedPackage.versionCode,
        installerPackageName: installedPackage.installerPackageName ?? undefined,
      };
    } catch {
      return { status: 'unknown' };
    }
  },

  launch: (packageId) => installedCheckModule.launchAsync(packageId).catch(() => false),
};
