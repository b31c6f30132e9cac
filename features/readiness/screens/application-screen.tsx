import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '@/shared/api';
import {
  Button,
  Card,
  FilterChip,
  Notice,
  QueryView,
  Row,
  Section,
  StackScreen,
  Text,
  useShowError,
} from '@/shared/components';
import { useApp } from '@/shared/queries';
import { useServices } from '@/shared/services';

import { DraftCard } from '../components/draft-card';
import { useApplication } from '../queries';

/** `summary` has its heading on the first line, and one fact on each further line. */
function SummaryCard({ summary }: { summary: string }) {
  const [heading, ...facts] = summary.split('\n');
  return (
    <Card>
      <Text selectable weight="semibold">
        {heading}
      </Text>
      {facts.map((fact, index) => (
        <Text key={index} selectable variant="caption" color="textSecondary">
          {fact}
        </Text>
      ))}
    </Card>
  );
}

function ApplicationSections({ appId, application }: { appId: string; application: Application }) {
  const { t } = useTranslation('readiness');
  const { round, currentRound, isSnapshot, drafts, summary } = application;
  return (
    <>
      {isSnapshot ? (
        <Notice icon={Archive} message={t('application.snapshot')} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('application.intro')}
        </Text>
      )}
      {drafts.map((draft) => (
        <DraftCard
          key={draft.question}
          appId={appId}
          draft={draft}
          isEditable={round === currentRound}
        />
      ))}
      <Section title={t('application.summary')}>
        <SummaryCard summary={summary} />
      </Section>
    </>
  );
}

export function ApplicationScreen() {
  const { t } = useTranslation('readiness');
  const { id } = useLocalSearchParams<{ id: string }>();
  const services = useServices();
  const showError = useShowError();
  const [earlierRound, setEarlierRound] = useState<number>();
  const query = useApplication(id, earlierRound);
  const currentRound = useApplication(id).data?.currentRound ?? 1;
  const rounds = Array.from({ length: currentRound }, (_, index) => currentRound - index);
  const summary = query.data?.summary;

  return (
    <StackScreen
      title={t('application.title')}
      subtitle={useApp(id).data?.name}
      onRefresh={query.refetch}
      footer={
        summary !== undefined && (
          <Button
            size="large"
            icon={Share2}
            label={t('application.share')}
            onPress={() => void services.share(summary).catch(showError)}
          />
        )
      }
    >
      {rounds.length > 1 && (
        <Row wrap gap="sm">
          {rounds.map((round) => (
            <FilterChip
              key={round}
              label={t('round', { round })}
              selected={round === (earlierRound ?? currentRound)}
              onPress={() => setEarlierRound(round === currentRound ? undefined : round)}
            />
          ))}
        </Row>
      )}
      <QueryView query={query}>
        {(application) => <ApplicationSections appId={id} application={application} />}
      </QueryView>
    </StackScreen>
  );
}
