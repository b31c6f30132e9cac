import { installedCheckModule } from '@/modules/installed-check';

import { installedCheck } from './installed-check';

jest.mock('@/modules/installed-check', () => ({
  installedCheckModule: { getPackageAsync: jest.fn(), launchAsync: jest.fn() },
}));

const nativeModule = jest.mocked(installedCheckModule);
const PACKAGE_ID = 'com.example.tide';

test('reports the version code and installer of an installed package', async () => {
  const installedPackage = { versionCode: 12, installerPackageName: 'com.android.vending' };
  nativeModule.getPackageAsync.mockResolvedValue(installedPackage);

  expect(await installedCheck.check(PACKAGE_ID)).toEqual({
    status: 'installed',
    ...installedPackage,
  });
});

test('omits an unknown installer, because the contract has no null', async () => {
  nativeModule.getPackageAsync.mockResolvedValue({ versionCode: 12, installerPackageName: null });

  expect(await installedCheck.check(PACKAGE_ID)).toEqual({ status: 'installed', versionCode: 12 });
});

test('reports an absent package as missing', async () => {
  nativeModule.getPackageAsync.mockResolvedValue(null);

  expect(await installedCheck.check(PACKAGE_ID)).toEqual({ status: 'missing' });
});

test('reports a failed query as unknown, not as missing', async () => {
  nativeModule.getPackageAsync.mockRejectedValue(new Error('DeadObjectException'));

  expect(await installedCheck.check(PACKAGE_ID)).toEqual({ status: 'unknown' });
});

test('reports a launch that Android refuses as false', async () => {
  nativeModule.launchAsync.mockRejectedValue(new Error('ActivityNotFoundException'));

  expect(await installedCheck.launch(PACKAGE_ID)).toBe(false);
});
