import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { AppOverview } from '@/shared/api';
import { QueryView, Skeleton, StackScreen } from '@/shared/components';
import { isLiveApp, useOwnApps } from '@/shared/queries';

import { NoLiveAppState } from '../components/no-live-app-state';

function findLiveAppWithFewestTesters(overviews: AppOverview[]) {
  return overviews
    .filter(({ app }) => isLiveApp(app))
    .sort((first, second) => first.openAssignmentCount - second.openAssignmentCount)[0]?.app;
}

/** Leads to the suggested partners of the member's app with the fewest testers. */
export function FindPartnersScreen() {
  const { t } = useTranslation('handshakes');
  const ownApps = useOwnApps();
  const app = findLiveAppWithFewestTesters(ownApps.data ?? []);

  if (app) return <Redirect href={`/my-apps/${app.id}/partners`} />;
  return (
    <StackScreen title={t('partners.title')}>
      <QueryView query={ownApps} skeleton={<Skeleton />}>
        {() => <NoLiveAppState message={t('partners.noLiveApp')} />}
      </QueryView>
    </StackScreen>
  );
}
