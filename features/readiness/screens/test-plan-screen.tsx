import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Feature, FeatureNote } from '@/shared/api';
import { getTestPlanResponseFeaturesMax } from '@/shared/api/generated/limits/readiness';
import {
  Button,
  Card,
  Column,
  EmptyState,
  ListGroup,
  PagedList,
  QueryView,
  Section,
  StackScreen,
  Text,
} from '@/shared/components';
import { useFormatters, useProblemMessages } from '@/shared/i18n';
import { useApp } from '@/shared/queries';

import { CHECK_ICONS } from '../check-appearance';
import { FeatureRow } from '../components/feature-row';
import { FeatureSheet } from '../components/feature-sheet';
import { useFeatureNotes, useTestPlan } from '../queries';

function NoteCard({ note }: { note: FeatureNote }) {
  const { t } = useTranslation('readiness');
  const time = useFormatters().formatRelativeTime(note.createdAt);
  return (
    <Card>
      <Column gap="xs">
        <Text variant="caption" weight="semibold" color="primary">
          {note.featureTitle}
        </Text>
        <Text>{note.text}</Text>
        <Text variant="caption" color="textSecondary">
          {t('testPlan.noteSource', { name: note.testerName, time })}
        </Text>
      </Column>
    </Card>
  );
}

interface FeatureListProps {
  appId: string;
  features: Feature[];
  onRefresh: () => Promise<unknown>;
}

/** The features, above a paged list of the testers' notes on them. */
function FeatureList({ appId, features, onRefresh }: FeatureListProps) {
  const { t } = useTranslation('readiness');
  const notesQuery = useFeatureNotes(appId);
  return (
    <PagedList
      query={notesQuery}
      onRefresh={() => Promise.all([onRefresh(), notesQuery.refetch()])}
      header={
        <>
          <Text variant="caption" color="textSecondary">
            {t('testPlan.intro')}
          </Text>
          <ListGroup>
            {features.map((feature) => (
              <FeatureRow key={feature.id} appId={appId} feature={feature} />
            ))}
          </ListGroup>
          <Section title={t('testPlan.notes')} />
        </>
      }
      renderItem={(note) => <NoteCard note={note} />}
      empty={
        <Text variant="caption" color="textSecondary">
          {t('testPlan.noNotes')}
        </Text>
      }
    />
  );
}

export function TestPlanScreen() {
  const { t } = useTranslation('readiness');
  const { getCodeMessage } = useProblemMessages();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTestPlan(id);
  const [isAdding, setIsAdding] = useState(false);
  const featureCount = query.data?.features.length ?? 0;
  const addAction = { icon: Plus, label: t('testPlan.add'), onPress: () => setIsAdding(true) };

  return (
    <>
      <StackScreen
        title={t('testPlan.title')}
        subtitle={useApp(id).data?.name}
        body={featureCount > 0 ? 'list' : 'scroll'}
        onRefresh={query.refetch}
        footer={
          featureCount > 0 && (
            <Button
              {...addAction}
              size="large"
              disabledReason={
                featureCount >= getTestPlanResponseFeaturesMax
                  ? getCodeMessage('test_plan_full')
                  : undefined
              }
            />
          )
        }
      >
        <QueryView query={query}>
          {({ features }) =>
            features.length > 0 ? (
              <FeatureList appId={id} features={features} onRefresh={query.refetch} />
            ) : (
              <EmptyState
                icon={CHECK_ICONS.features}
                title={t('testPlan.empty.title')}
                message={t('testPlan.empty.message')}
                action={addAction}
              />
            )
          }
        </QueryView>
      </StackScreen>
      {isAdding && <FeatureSheet appId={id} onClose={() => setIsAdding(false)} />}
    </>
  );
}
