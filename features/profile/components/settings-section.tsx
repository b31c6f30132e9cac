import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { useEnsureConsent, useUpdateMe } from '@/features/auth';
import type { Member } from '@/shared/api';
import { confirm, ListGroup, ListRow, Section, SwitchRow, useShowError } from '@/shared/components';

import { ThemeRow } from './theme-row';

export function SettingsSection({ member }: { member: Member }) {
  const { t } = useTranslation('profile');
  const updateMe = useUpdateMe();
  const showError = useShowError();
  const ensureConsent = useEnsureConsent();
  // A switch moves at once, and moves back if the request fails.
  const settings = { ...member, ...(updateMe.isPending && updateMe.variables) };

  async function withdrawConsent() {
    const isConfirmed = await confirm({
      title: t('consent.withdrawTitle'),
      message: t('consent.withdrawMessage'),
      confirmLabel: t('consent.withdraw'),
      destructive: true,
    });
    if (isConfirmed) updateMe.mutate({ installCheckConsent: false }, { onError: showError });
  }

  return (
    <Section title={t('sections.settings')}>
      <ListGroup>
        <ListRow
          icon={Bell}
          title={t('links.notifications')}
          onPress={() => router.push('/settings/notifications')}
        />
        <ThemeRow />
        {!member.isExternalOnly && (
          <SwitchRow
            icon={Repeat}
            label={t('offers.label')}
            description={t('offers.description')}
            value={settings.replacementOffersEnabled ?? false}
            disabled={updateMe.isPending}
            onChange={(replacementOffersEnabled) =>
              updateMe.mutate({ replacementOffersEnabled }, { onError: showError })
            }
          />
        )}
        <SwitchRow
          icon={ShieldCheck}
          label={t('consent.label')}
          description={t(settings.installCheckConsent ? 'consent.granted' : 'consent.missing')}
          value={settings.installCheckConsent ?? false}
          disabled={updateMe.isPending}
          onChange={(isGranted) => void (isGranted ? ensureConsent() : withdrawConsent())}
        />
        <ListRow
          icon={UserX}
          title={t('links.blocked')}
          onPress={() => router.push('/settings/blocked')}
        />
      </ListGroup>
    </Section>
  );
}
