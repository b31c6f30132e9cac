import { router, useLocalSearchParams } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Play from 'lucide-react-native/icons/play';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { AppMenu } from '@/features/safety';
import { isNotFoundError, type App, type MemberSummary } from '@/shared/api';
import {
  Avatar,
  ListGroup,
  ListRow,
  QueryView,
  Section,
  StackScreen,
  useMemberLabels,
} from '@/shared/components';
import { useApp } from '@/shared/queries';

import { AppHeader } from '../components/app-header';
import { AppRequirements } from '../components/app-requirements';
import { OfferAction } from '../components/offer-action';
import { UnavailableState } from '../components/unavailable-state';
import { useListedApp } from '../queries';

function MemberLink({ member }: { member: MemberSummary }) {
  const { formatName, formatStanding } = useMemberLabels();
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={formatName(member)}
      description={formatStanding(member)}
      onPress={() => router.push(`/members/${member.id}`)}
    />
  );
}

function AppDetail({ app }: { app: App }) {
  const { t } = useTranslation('discovery');
  const testers = app.detail?.testers ?? [];
  const assignmentId = app.detail?.assignmentId;
  return (
    <>
      {app.isOwn && (
        <ListGroup>
          <ListRow
            icon={LayoutGrid}
            title={t('detail.manage')}
            onPress={() => router.dismissTo({ pathname: '/my-app', params: { appId: app.id } })}
          />
        </ListGroup>
      )}
      {assignmentId && (
        <ListGroup>
          <ListRow
            icon={Play}
            title={t('detail.openAssignment')}
            onPress={() => router.push(`/assignments/${assignmentId}`)}
          />
        </ListGroup>
      )}
      <Section title={t('detail.developer')}>
        <ListGroup>
          <MemberLink member={app.owner} />
        </ListGroup>
      </Section>
      <Section title={t('requirements.title')}>
        <AppRequirements app={app} />
      </Section>
      <Section title={t('detail.testerList')}>
        <ListGroup>
          {testers.map((tester) => (
            <MemberLink key={tester.id} member={tester} />
          ))}
          {testers.length === 0 && (
            <ListRow icon={Users} tone="neutral" title={t('detail.noTesters')} />
          )}
        </ListGroup>
      </Section>
    </>
  );
}

export function AppDetailScreen() {
  const { t } = useTranslation('discovery');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApp(id);
  const listedApp = useListedApp(id);
  const headerApp = query.data ?? listedApp;
  const isUnavailable = isNotFoundError(query.error);

  return (
    <StackScreen
      title={t('detail.title')}
      right={query.data && !isUnavailable && <AppMenu app={query.data} />}
      onRefresh={query.refetch}
      footer={query.data && !isUnavailable && <OfferAction app={query.data} />}
    >
      {isUnavailable ? (
        <UnavailableState subject="app" />
      ) : (
        <>
          {headerApp && <AppHeader app={headerApp} />}
          <QueryView query={query} errorVariant={headerApp ? 'notice' : 'screen'}>
            {(app) => <AppDetail app={app} />}
          </QueryView>
        </>
      )}
    </StackScreen>
  );
}
