import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/shared/api';
import {
  Avatar,
  Card,
  Column,
  IconButton,
  NameHeading,
  Row,
  Text,
  useMemberLabels,
} from '@/shared/components';
import { useIsLargeFontScale } from '@/shared/theme';

export function IdentityCard({ member }: { member: Member }) {
  const { t } = useTranslation('profile');
  const { formatCompletionRate } = useMemberLabels();
  const isLargeFontScale = useIsLargeFontScale();
  return (
    <Card>
      <Row>
        {!isLargeFontScale && <Avatar name={member.displayName} size={56} />}
        <Column fill gap="none">
          <NameHeading name={member.displayName} />
          <Text variant="caption" color="textSecondary">
            {formatCompletionRate(member)}
          </Text>
        </Column>
        <IconButton
          icon={Pencil}
          variant="circle"
          label={t('edit.title')}
          onPress={() => router.push('/settings/profile')}
        />
      </Row>
      <Card variant="inset">
        <Column gap="none">
          <Text variant="caption" color="textSecondary">
            {t('testerEmail')}
          </Text>
          <Text weight="medium" selectable>
            {member.testerEmail}
          </Text>
        </Column>
      </Card>
    </Card>
  );
}
