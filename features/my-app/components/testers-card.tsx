import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { AppOverview } from '@/shared/api';
import { Card, Column, SectionHeader, Text } from '@/shared/components';

import { TesterRow } from './tester-row';

export function TestersCard({ overview: { app, testers } }: { overview: AppOverview }) {
  const { t } = useTranslation(['my-app', 'common']);
  return (
    <Card>
      <SectionHeader
        title={t('testers.title')}
        action={{
          label: t('common:actions.seeAll'),
          onPress: () => router.push(`/my-apps/${app.id}/testers`),
        }}
      />
      {testers.length === 0 ? (
        <Text variant="caption" color="textSecondary">
          {t('testers.empty.open.message')}
        </Text>
      ) : (
        <Column gap="xs">
          {testers.map((assignment) => (
            <TesterRow key={assignment.id} assignment={assignment} />
          ))}
        </Column>
      )}
    </Card>
  );
}
