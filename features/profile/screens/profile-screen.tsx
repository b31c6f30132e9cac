import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/features/auth';
import { QueryView, TabScreen } from '@/shared/components';
import { useMe } from '@/shared/runtime';

import { IdentityCard } from '../components/identity-card';
import { AboutLinks, ActivityLinks } from '../components/profile-links';
import { SettingsSection } from '../components/settings-section';
import { StandingSection } from '../components/standing-section';

export function ProfileScreen() {
  const { t } = useTranslation('profile');
  const meQuery = useMe();
  return (
    <TabScreen title={t('title')} subtitle={t('subtitle')} onRefresh={meQuery.refetch}>
      <QueryView query={meQuery}>
        {(member) => (
          <>
            <IdentityCard member={member} />
            {!member.isExternalOnly && <StandingSection member={member} />}
            <ActivityLinks member={member} />
            <SettingsSection member={member} />
            <AboutLinks />
            <SignOutButton variant="secondary" />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
