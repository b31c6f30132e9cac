import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import type { MemberReference, ModerationCase } from '@/shared/api';
import {
  AppIcon,
  Avatar,
  Button,
  Card,
  Column,
  ListGroup,
  ListRow,
  navigateBack,
  QueryView,
  Section,
  StackScreen,
  StatusChip,
  Text,
  useMemberLabels,
} from '@/shared/components';

import { ACTION_APPEARANCE } from '../appearance';
import { ActionSummary } from '../components/action-summary';
import { CaseHeading } from '../components/case-heading';
import { useActionSheet, type RequestAction } from '../hooks/use-action-sheet';
import { useCaseLabels } from '../hooks/use-case-labels';
import { useCase } from '../queries';

const APP_ICON_SIZE = 40;

function EvidenceCard({ item }: { item: ModerationCase }) {
  const { t } = useTranslation('admin');
  const { formatName } = useMemberLabels();
  const hasReport = item.subjectType === 'report' && item.decision?.type !== 'remove_content';
  return (
    <Card>
      <CaseHeading item={item} />
      <Card variant="inset">
        <Text selectable>{item.excerpt}</Text>
      </Card>
      {item.note !== '' && (
        <Column gap="none">
          <Text variant="label" color="textSecondary">
            {t('case.note', { name: formatName(item.reporter) })}
          </Text>
          <Text selectable>{item.note}</Text>
        </Column>
      )}
      {hasReport && (
        <Button
          variant="secondary"
          icon={FileText}
          label={t('case.openReport')}
          onPress={() => router.push(`/reports/${item.subjectId}`)}
        />
      )}
    </Card>
  );
}

function PartyRow({ member, description }: { member: MemberReference; description: string }) {
  const { formatName } = useMemberLabels();
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={formatName(member)}
      description={description}
      onPress={() => router.push(`/admin/members/${member.id}`)}
    />
  );
}

function DecisionOptions(props: { item: ModerationCase; requestAction: RequestAction }) {
  const { item, requestAction } = props;
  const { t } = useTranslation('admin');
  const { formatName } = useMemberLabels();
  const { formatCaseSubject } = useCaseLabels();
  return (
    <ListGroup>
      {item.allowedActions.map((type) => {
        const subject = type === 'suspend' ? formatName(item.accused) : formatCaseSubject(item);
        return (
          <ListRow
            key={type}
            {...ACTION_APPEARANCE[type]}
            title={t(`action.${type}.label`)}
            description={type === 'remove_content' ? t(`removal.${item.subjectType}`) : undefined}
            onPress={() => requestAction({ type, caseId: item.id, subject })}
          />
        );
      })}
    </ListGroup>
  );
}

export function CaseScreen() {
  const { t } = useTranslation('admin');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCase(id);
  const { requestAction, actionSheet } = useActionSheet();

  return (
    <StackScreen
      title={t('case.title')}
      onRefresh={query.refetch}
      footer={
        query.data?.decision && (
          <Button size="large" label={t('case.done')} onPress={navigateBack} />
        )
      }
      status={
        query.data &&
        (query.data.decision ? (
          <StatusChip tone="success" label={t('case.decided')} />
        ) : (
          <StatusChip tone="warning" label={t('case.open')} />
        ))
      }
    >
      <QueryView query={query}>
        {(item) => (
          <>
            <EvidenceCard item={item} />
            <ListGroup>
              <PartyRow member={item.accused} description={t(`case.accused.${item.kind}`)} />
              <PartyRow member={item.reporter} description={t('case.reporter')} />
              {item.app && (
                <ListRow
                  leading={<AppIcon app={item.app} size={APP_ICON_SIZE} />}
                  title={item.app.name}
                  description={item.app.packageId}
                />
              )}
            </ListGroup>
            <Section title={t('case.decision')}>
              {item.decision ? (
                <Card>
                  <ActionSummary action={item.decision} />
                </Card>
              ) : (
                <DecisionOptions item={item} requestAction={requestAction} />
              )}
            </Section>
          </>
        )}
      </QueryView>
      {actionSheet}
    </StackScreen>
  );
}
