import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { BoostCard } from '@/features/credits';
import { InviteRow } from '@/features/invites';
import { PreparationLinks, ReadinessCard, useReadiness } from '@/features/readiness';
import { ContinueDraftBanner } from '@/features/registration';
import type { AppOverview, Readiness } from '@/shared/api';
import { EmptyState, QueryView, TabScreen } from '@/shared/components';
import { appKeys, useOwnApps } from '@/shared/queries';

import { AppSwitcher } from '../components/app-switcher';
import { CelebrationCard } from '../components/celebration-card';
import { FindPartnersCard } from '../components/find-partners-card';
import { ManageLinks } from '../components/manage-links';
import { ProgressCard } from '../components/progress-card';
import { ReplacementsCard } from '../components/replacements-card';
import { SetupChecklist } from '../components/setup-checklist';
import { StatTiles } from '../components/stat-tiles';
import { TestersCard } from '../components/testers-card';

interface AppSectionsProps {
  overview: AppOverview;
  readiness: Readiness | undefined;
}

function AppSections({ overview, readiness }: AppSectionsProps) {
  const { app, replacementRequests } = overview;
  const isCompleted = app.status === 'completed';
  return (
    <>
      <CelebrationCard app={app} />
      <ProgressCard overview={overview} />
      {isCompleted && <ReadinessCard appId={app.id} readiness={readiness} />}
      <SetupChecklist app={app} />
      <StatTiles overview={overview} />
      <InviteRow overview={overview} />
      <ReplacementsCard requests={replacementRequests} />
      <FindPartnersCard overview={overview} />
      <TestersCard overview={overview} />
      {!isCompleted && <ReadinessCard appId={app.id} readiness={readiness} />}
      <BoostCard app={app} />
      <PreparationLinks appId={app.id} />
      <ManageLinks app={app} />
    </>
  );
}

function NoAppState() {
  const { t } = useTranslation('my-app');
  return (
    <>
      {/* Discovery and the form sync the draft, which saves this tab a request. */}
      <ContinueDraftBanner isSyncEnabled={false} />
      <EmptyState
        icon={PackagePlus}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), icon: Plus, onPress: () => router.push('/register') }}
      />
    </>
  );
}

/** Shows the app that `?appId=` names, or else the newest. */
export function MyAppScreen() {
  const { t } = useTranslation('my-app');
  const { appId } = useLocalSearchParams<{ appId?: string }>();
  const query = useOwnApps();
  const queryClient = useQueryClient();
  const namedOverview = query.data?.find(({ app }) => app.id === appId);
  const overview = namedOverview ?? query.data?.[0];
  // Requested here, and not by its card, so that it does not wait for the list of apps.
  const readiness = useReadiness(query.data ? namedOverview?.app.id : appId).data;

  return (
    <TabScreen
      title={t('title')}
      subtitle={
        overview
          ? t('appSubtitle', { name: overview.app.name, packageId: overview.app.packageId })
          : t('subtitle')
      }
      subtitleLineCount={1}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: appKeys.all })}
    >
      <QueryView query={query}>
        {(overviews) =>
          overview ? (
            <>
              {overviews.length > 1 && (
                <AppSwitcher apps={overviews.map(({ app }) => app)} selectedId={overview.app.id} />
              )}
              <AppSections key={overview.app.id} overview={overview} readiness={readiness} />
            </>
          ) : (
            <NoAppState />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
