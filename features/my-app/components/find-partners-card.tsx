import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';

import type { AppOverview } from '@/shared/api';
import { Button, SectionCard } from '@/shared/components';
import { isLiveApp } from '@/shared/queries';

import { TARGET_TESTER_COUNT } from '../tester-target';

export function FindPartnersCard({ overview }: { overview: AppOverview }) {
  const { t } = useTranslation('my-app');
  const { app, openAssignmentCount, pendingProposalCount } = overview;
  const missingCount = TARGET_TESTER_COUNT - openAssignmentCount;
  if (!isLiveApp(app) || missingCount <= 0) return null;

  return (
    <SectionCard
      icon={Handshake}
      title={t('partners.title', { count: missingCount, target: TARGET_TESTER_COUNT })}
      description={
        pendingProposalCount > 0
          ? t('partners.pending', { count: pendingProposalCount })
          : t('partners.message')
      }
    >
      <Button
        label={t('partners.action')}
        onPress={() => router.push(`/my-apps/${app.id}/partners`)}
      />
    </SectionCard>
  );
}
