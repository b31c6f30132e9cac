import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import type { MemberReview } from '@/shared/api';
import {
  AppIcon,
  Button,
  Card,
  IconButton,
  ListGroup,
  ListRow,
  MemberLine,
  Notice,
  QueryView,
  Section,
  StackScreen,
  Text,
  useMemberLabels,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { AssignmentAction } from '../components/assignment-action';
import { AssignmentEvidence } from '../components/assignment-evidence';
import { useActionSheet, type RequestAction } from '../hooks/use-action-sheet';
import { useMemberReview } from '../queries';

interface ReviewProps {
  review: MemberReview;
  requestAction: RequestAction;
}

function ReviewContent({ review, requestAction }: ReviewProps) {
  const { t } = useTranslation('admin');
  const { formatDate } = useFormatters();
  const { member, apps, assignments } = review;
  const flaggedFirst = [
    ...assignments.filter(({ flag }) => flag),
    ...assignments.filter(({ flag }) => !flag),
  ];
  return (
    <>
      <Card>
        <MemberLine member={member} />
        <Text variant="caption" color="textSecondary">
          {t('member.joined', { date: formatDate(review.createdAt) })}
        </Text>
        {review.isSuspended && (
          <Notice
            tone="error"
            icon={Ban}
            title={t('member.suspended')}
            message={review.suspensionReason ?? t('suspended.carriedOver')}
          />
        )}
      </Card>
      {apps.length > 0 && (
        <Section title={t('member.apps')}>
          <ListGroup>
            {apps.map((app) => (
              <ListRow
                key={app.id}
                leading={<AppIcon app={app} />}
                title={app.name}
                description={app.packageId}
                trailing={
                  <IconButton
                    icon={Archive}
                    variant="square"
                    label={t('member.archive', { app: app.name })}
                    onPress={() =>
                      requestAction({ type: 'archive_app', targetId: app.id, subject: app.name })
                    }
                  />
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title={t('member.tests')}>
        {flaggedFirst.map((assignment) => (
          <Card key={assignment.id}>
            <AssignmentEvidence assignment={assignment} />
            {!review.isSuspended && (
              <AssignmentAction assignment={assignment} requestAction={requestAction} />
            )}
          </Card>
        ))}
        {assignments.length === 0 && (
          <Card>
            <Text color="textSecondary">{t('member.noTests')}</Text>
          </Card>
        )}
      </Section>
    </>
  );
}

function SuspensionButton({ review: { member, isSuspended }, requestAction }: ReviewProps) {
  const { t } = useTranslation('admin');
  const subject = useMemberLabels().formatName(member);
  const type = isSuspended ? 'unsuspend' : 'suspend';
  return (
    <Button
      size="large"
      variant={isSuspended ? 'primary' : 'outline'}
      label={t(`action.${type}.label`)}
      onPress={() => requestAction({ type, targetId: member.id, subject })}
    />
  );
}

export function MemberReviewScreen() {
  const { t } = useTranslation('admin');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMemberReview(id);
  const { requestAction, actionSheet } = useActionSheet();
  return (
    <StackScreen
      title={t('member.title')}
      onRefresh={query.refetch}
      footer={query.data && <SuspensionButton review={query.data} requestAction={requestAction} />}
    >
      <QueryView query={query}>
        {(review) => <ReviewContent review={review} requestAction={requestAction} />}
      </QueryView>
      {actionSheet}
    </StackScreen>
  );
}
