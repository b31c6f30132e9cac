import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { useEnsureConsent } from '@/features/auth';
import type { Assignment, FollowUp } from '@/shared/api';
import {
  Button,
  Column,
  Notice,
  SectionCard,
  showSnackbar,
  useShowError,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { spacing, type Tone } from '@/shared/theme';

import { useAcceptNewRound, useDeclineNewRound } from '../queries';
import { GuidanceNotices } from './guidance-notices';

const FOLLOW_UP_APPEARANCES: Record<FollowUp, { icon: LucideIcon; tone: Tone }> = {
  stay_opted_in: { icon: Hourglass, tone: 'warning' },
  approved: { icon: PartyPopper, tone: 'success' },
  rejected: { icon: RotateCcw, tone: 'neutral' },
  released: { icon: Check, tone: 'success' },
  new_round_offered: { icon: RotateCcw, tone: 'primary' },
};

function NewRoundOffer({ assignment: { id, app } }: { assignment: Assignment }) {
  const { t } = useTranslation('readiness');
  const showError = useShowError();
  const ensureConsent = useEnsureConsent();
  const acceptMutation = useAcceptNewRound(id);
  const declineMutation = useDeclineNewRound(id);

  async function acceptRound() {
    if (!(await ensureConsent())) return;
    await acceptMutation
      .mutateAsync()
      .then((next) => router.push(`/assignments/${next.id}/setup`), showError);
  }

  function declineRound() {
    // The callbacks of `mutate` would not run, because the refetch unmounts the offer.
    declineMutation.mutateAsync().then(() => showSnackbar(t('followUp.declined')), showError);
  }

  return (
    <>
      {app.price ? (
        <Notice
          tone="warning"
          icon={Tag}
          message={t('followUp.price', { price: app.price })}
          emphasis={app.price}
        />
      ) : null}
      <Column gap="none" style={{ marginBottom: -spacing.md }}>
        <Button
          label={t('followUp.accept')}
          loading={acceptMutation.isPending}
          disabled={declineMutation.isPending}
          onPress={() => void acceptRound()}
        />
        <Button
          variant="text"
          label={t('followUp.decline')}
          loading={declineMutation.isPending}
          disabled={acceptMutation.isPending}
          onPress={declineRound}
        />
      </Column>
    </>
  );
}

/** What a completed assignment still asks of its tester. It never tells them to opt out. */
export function FollowUpCard({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('readiness');
  const { formatDate } = useFormatters();
  const { followUp, stayOptedInUntil } = assignment.guidance ?? {};
  if (!followUp) return null;

  return (
    <SectionCard
      {...FOLLOW_UP_APPEARANCES[followUp]}
      title={t(`followUp.${followUp}.title`)}
      description={t(`followUp.${followUp}.message`, {
        name: assignment.app.name || t('followUp.unnamedApp'),
        date: stayOptedInUntil && formatDate(stayOptedInUntil),
      })}
    >
      <GuidanceNotices assignment={assignment} />
      {followUp === 'new_round_offered' && <NewRoundOffer assignment={assignment} />}
    </SectionCard>
  );
}
