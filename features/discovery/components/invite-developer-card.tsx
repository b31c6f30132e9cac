import Share2 from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { Button, SectionCard } from '@/shared/components';

import { useInviteDeveloper } from '../hooks/use-invite-developer';

/** For a member who has nobody to exchange with yet. */
export function InviteDeveloperCard() {
  const { t } = useTranslation('discovery');
  const inviteDeveloper = useInviteDeveloper();
  return (
    <SectionCard
      icon={UserPlus}
      title={t('inviteDeveloper.title')}
      description={t('inviteDeveloper.message')}
    >
      <Button icon={Share2} label={t('inviteDeveloper.action')} onPress={inviteDeveloper} />
    </SectionCard>
  );
}
