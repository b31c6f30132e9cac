import { useLocalSearchParams } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { MemberMenu } from '@/features/safety';
import { isNotFoundError, type MemberProfile } from '@/shared/api';
import {
  Avatar,
  Card,
  NameHeading,
  navigateBack,
  QueryView,
  Row,
  Section,
  StackScreen,
  StatTile,
  Text,
  TextColumn,
  useMemberLabels,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { AppCard } from '../components/app-card';
import { UnavailableState } from '../components/unavailable-state';
import { useMemberProfile } from '../queries';

const AVATAR_SIZE = 72;

function MemberProfileContent({ profile }: { profile: MemberProfile }) {
  const { t } = useTranslation('discovery');
  const { formatDate } = useFormatters();
  const { formatName, formatCompletionRate } = useMemberLabels();
  const { member, apps } = profile;
  const completionRate =
    member.endedTestCount === 0
      ? t('member.noRate')
      : t('member.rate', {
          percent: Math.floor((100 * member.completedTestCount) / member.endedTestCount),
        });

  return (
    <>
      <Card>
        <Row wrap gap="lg">
          <Avatar name={member.displayName} size={AVATAR_SIZE} />
          <TextColumn>
            <NameHeading name={formatName(member)} />
            <Text variant="caption" weight="medium">
              {formatCompletionRate(member)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('member.joined', { date: formatDate(profile.createdAt) })}
            </Text>
          </TextColumn>
        </Row>
      </Card>
      <Row wrap align="stretch">
        <StatTile icon={CircleCheck} value={completionRate} label={t('member.completionRate')} />
        <StatTile icon={Trophy} value={`#${member.rank}`} label={t('member.rank')} />
        <StatTile icon={Activity} value={profile.activityScore} label={t('member.score')} />
        <StatTile icon={Play} value={profile.openAssignmentCount} label={t('member.testingNow')} />
      </Row>
      <Section title={t('member.apps')}>
        {apps.map((app) => (
          <AppCard key={app.id} app={app} showsOwner={false} />
        ))}
        {apps.length === 0 && (
          <Card>
            <Text color="textSecondary">{t('member.noApps')}</Text>
          </Card>
        )}
      </Section>
    </>
  );
}

export function MemberProfileScreen() {
  const { t } = useTranslation('discovery');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMemberProfile(id);
  const isUnavailable = isNotFoundError(query.error);

  return (
    <StackScreen
      title={t('member.title')}
      onRefresh={query.refetch}
      right={
        query.data &&
        !isUnavailable && <MemberMenu member={query.data.member} onBlocked={navigateBack} />
      }
    >
      {isUnavailable ? (
        <UnavailableState subject="member" />
      ) : (
        <QueryView query={query}>
          {(profile) => <MemberProfileContent profile={profile} />}
        </QueryView>
      )}
    </StackScreen>
  );
}
