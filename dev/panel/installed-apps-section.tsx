import { listAssignments } from '@/shared/api';
import { SectionHeader } from '@/shared/components';
import type { InstallStatus } from '@/shared/services';

import { INSTALLED_FROM_PLAY, PLAY_INSTALLER } from '../fakes';
import { ChoiceChips } from './choice-chips';
import { useDevQuery, usePhone } from './panel-hooks';

const CHOICES = ['from Play', 'other store', 'removed'] as const;

const STATUSES: Record<(typeof CHOICES)[number], InstallStatus> = {
  'from Play': INSTALLED_FROM_PLAY,
  'other store': { status: 'installed', versionCode: 1, installerPackageName: 'org.fdroid.fdroid' },
  removed: { status: 'missing' },
};

function getChoice(status: InstallStatus) {
  if (status.status !== 'installed') return 'removed';
  return status.installerPackageName === PLAY_INSTALLER ? 'from Play' : 'other store';
}

export function InstalledAppsSection() {
  const [{ packages, defaultInstallStatus }, setPhone] = usePhone();
  const assignments = useDevQuery('assignments', () =>
    listAssignments({ scope: 'open', limit: 100 }),
  );

  return (
    <>
      <SectionHeader title="Apps under test" />
      {assignments.data?.items.map(({ id, app }) => (
        <ChoiceChips
          key={id}
          label={app.name}
          choices={CHOICES}
          value={getChoice(packages[app.packageId] ?? defaultInstallStatus)}
          onChange={(choice) =>
            setPhone({ packages: { ...packages, [app.packageId]: STATUSES[choice] } })
          }
        />
      ))}
    </>
  );
}
