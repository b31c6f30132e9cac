import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { App, MemberSummary } from '@/shared/api';
import {
  AppIcon,
  Card,
  Icon,
  REQUIRED_DAY_COUNT,
  REQUIRED_TESTER_COUNT,
  Row,
  TesterProgressRing,
  Text,
  TextColumn,
  useMemberLabels,
} from '@/shared/components';
import { sizes } from '@/shared/theme';

import { AppMarkChips } from './app-chips';

const ICON_SIZE = 44;

/** Highlights `value`, which occurs once in `text`. */
function CountLabel({ icon, text, value }: { icon: LucideIcon; text: string; value: string }) {
  const [prefix, suffix] = text.split(value);
  return (
    <Row gap="xs">
      <Icon icon={icon} size={sizes.iconSmall} />
      <Text variant="caption" color="textSecondary">
        {prefix}
        <Text variant="caption" weight="semibold">
          {value}
        </Text>
        {suffix}
      </Text>
    </Row>
  );
}

function OwnerLine({ owner }: { owner: MemberSummary }) {
  const { t } = useTranslation(['discovery', 'common']);
  const { formatName, formatRank } = useMemberLabels();
  const completion =
    owner.endedTestCount === 0
      ? t('common:member.new')
      : t('card.completion', { completed: owner.completedTestCount, ended: owner.endedTestCount });
  return (
    <Text variant="caption" color="textSecondary">
      {t('card.owner', { name: formatName(owner), rank: formatRank(owner), completion })}
    </Text>
  );
}

/** An app in a list. Opens App Detail. */
export function AppCard({ app, showsOwner = true }: { app: App; showsOwner?: boolean }) {
  const { t } = useTranslation('discovery');
  const testers = `${app.testerCount}/${REQUIRED_TESTER_COUNT}`;
  const day = `${app.dayNumber}/${REQUIRED_DAY_COUNT}`;
  return (
    <Card onPress={() => router.push(`/apps/${app.id}`)}>
      <Row wrap>
        <TesterProgressRing testerCount={app.testerCount} decorative>
          <AppIcon app={app} size={ICON_SIZE} shape="circle" />
        </TesterProgressRing>
        <TextColumn gap="xs">
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="cardTitle">{app.name}</Text>
            <Row gap="xs" wrap style={{ flexShrink: 1 }}>
              <AppMarkChips app={app} />
            </Row>
          </Row>
          {showsOwner && <OwnerLine owner={app.owner} />}
          <Row wrap style={{ rowGap: 0 }}>
            <CountLabel icon={Users} value={testers} text={t('card.testers', { testers })} />
            <CountLabel icon={Calendar} value={day} text={t('card.day', { day })} />
          </Row>
        </TextColumn>
      </Row>
    </Card>
  );
}
