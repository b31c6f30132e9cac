import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AssignmentScope } from '@/shared/api';
import { Card, EmptyState, PagedList, SegmentedControl, StackScreen } from '@/shared/components';
import { isLiveApp, useOwnApps } from '@/shared/queries';
import { spacing } from '@/shared/theme';

import { TesterRow } from '../components/tester-row';
import { useTesters } from '../queries';

export function TestersScreen() {
  const { t } = useTranslation('my-app');
  const { id } = useLocalSearchParams<{ id: string }>();
  const overview = useOwnApps().data?.find(({ app }) => app.id === id);
  const app = overview?.app;
  // Once the test is over, the testers that My App shows are all under "Past".
  const isTestOver = app?.status === 'completed' && overview?.openAssignmentCount === 0;
  const [selectedScope, setSelectedScope] = useState<AssignmentScope>();
  const scope = selectedScope ?? (isTestOver ? 'ended' : 'open');
  const query = useTesters(id, scope);
  const findPartners = {
    label: t('partners.action'),
    onPress: () => router.push(`/my-apps/${id}/partners`),
  };

  return (
    <StackScreen title={t('testers.title')} subtitle={app?.name} body="list">
      <PagedList
        query={query}
        header={
          <SegmentedControl
            options={Object.values(AssignmentScope).map((value) => ({
              value,
              label: t(`testers.scope.${value}`),
            }))}
            value={scope}
            onChange={setSelectedScope}
          />
        }
        renderItem={(assignment) => (
          <Card style={styles.card}>
            <TesterRow assignment={assignment} />
          </Card>
        )}
        empty={
          <EmptyState
            icon={Users}
            title={t(`testers.empty.${scope}.title`)}
            message={t(`testers.empty.${scope}.message`)}
            action={scope === 'open' && app && isLiveApp(app) ? findPartners : undefined}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm, paddingBottom: spacing.md } });
