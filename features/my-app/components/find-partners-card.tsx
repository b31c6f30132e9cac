import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';

import type { AppOverview } from '@/shared/api';
import { Button, SectionCard } from '@/shared/components';
import { isLiveApp } from '@/shared/queries';

export function FindPartnersCard({ overview }: { overview: AppOverview }) {
  const { t } = useTranslation('my-app');
  const { app, openAssignmentCount, pendingOptInCount, flaggedCount, pendingProposalCount } =
    overview;
  const { targetTesterCount = 0 } = overview;
  const missingCount = targetTesterCount - openAssignmentCount;
  if (!isLiveApp(app) || missingCount <= 0) return null;

  // The tester count above this card leaves these out, so the two would not add up to the target.
  const uncountedCount = pendingOptInCount + flaggedCount;
  const hasTesters = openAssignmentCount > 0;
  const sentences = [
    hasTesters &&
      t(uncountedCount > 0 ? 'partners.totalWithUncounted' : 'partners.total', {
        target: targetTesterCount,
        count: uncountedCount,
      }),
    pendingProposalCount > 0
      ? t('partners.pending', { count: pendingProposalCount })
      : t('partners.message'),
  ];

  return (
    <SectionCard
      icon={Handshake}
      title={hasTesters ? t('partners.title', { count: missingCount }) : t('partners.firstTitle')}
      description={sentences.filter(Boolean).join(' ')}
    >
      <Button
        label={t('partners.action')}
        onPress={() => router.push(`/my-apps/${app.id}/partners`)}
      />
    </SectionCard>
  );
}
