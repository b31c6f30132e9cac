import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnsureConsent } from '@/features/auth';
import type { App, HandshakeBatchResult, SuggestedPartners } from '@/shared/api';
import {
  BottomSheet,
  Button,
  Notice,
  showSnackbar,
  StackScreen,
  Text,
  useShowError,
} from '@/shared/components';
import { useProblemMessages } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { FIXED_BAR_MAX_FONT_SCALE } from '@/shared/theme';

import { usePartnerSelection } from '../hooks/use-partner-selection';
import { useProposeHandshakes } from '../queries';
import { PartnerList } from './partner-list';
import { PartnersEmptyState, showOutgoingHandshakes } from './partners-empty-state';

/** Keeps the refused apps themselves, because the refetch can remove them from the suggestions. */
interface BatchOutcome {
  sentCount: number;
  refusals: { app: App; code: string }[];
}

function summarizeBatch({ items }: HandshakeBatchResult, apps: App[]): BatchOutcome {
  const refusals = apps.flatMap((app) => {
    const code = items.find((item) => item.toAppId === app.id)?.refusalCode;
    return code ? [{ app, code }] : [];
  });
  return { sentCount: apps.length - refusals.length, refusals };
}

function RefusalSheet({ outcome, onClose }: { outcome: BatchOutcome; onClose: () => void }) {
  const { t } = useTranslation(['handshakes', 'common']);
  const { getCodeMessage } = useProblemMessages();
  return (
    <BottomSheet
      visible
      title={t('partners.refused', { count: outcome.refusals.length })}
      onClose={onClose}
      footer={<Button size="large" label={t('common:actions.done')} onPress={onClose} />}
    >
      {outcome.sentCount > 0 && (
        <Notice
          tone="success"
          icon={CircleCheck}
          message={t('partners.sent', { count: outcome.sentCount })}
        />
      )}
      {outcome.refusals.map(({ app, code }) => (
        <Notice key={app.id} tone="error" title={app.name} message={getCodeMessage(code)} />
      ))}
    </BottomSheet>
  );
}

interface PartnersFormProps {
  appId: string;
  appName: string | undefined;
  suggestions: SuggestedPartners;
  onRefresh: () => Promise<unknown>;
}

export function PartnersForm({ appId, appName, suggestions, onRefresh }: PartnersFormProps) {
  const { t } = useTranslation('handshakes');
  const { haptics } = useServices();
  const showError = useShowError();
  const ensureConsent = useEnsureConsent();
  const propose = useProposeHandshakes();
  const selection = usePartnerSelection(suggestions);
  const [outcome, setOutcome] = useState<BatchOutcome>();
  const { selectedApps, recommendedCount, isLimitReached } = selection;
  const count = selectedApps.length;

  function showOutcome(result: HandshakeBatchResult) {
    const batchOutcome = summarizeBatch(result, selectedApps);
    selection.clear();
    if (batchOutcome.refusals.length > 0) return setOutcome(batchOutcome);
    haptics.play('success');
    showSnackbar(t('partners.sent', { count }));
    showOutgoingHandshakes();
  }

  async function sendOffers() {
    if (!(await ensureConsent())) return;
    const batch = { fromAppId: appId, toAppIds: selectedApps.map((app) => app.id) };
    propose.mutate(batch, { onSuccess: showOutcome, onError: showError });
  }

  const dailyAppCount = suggestions.openAssignmentCount + suggestions.pendingProposalCount + count;
  const dailyLoad = t('partners.dailyLoad', { count: dailyAppCount });
  const footer = (
    <>
      <Text
        aria-live="polite"
        variant="caption"
        align="center"
        emphasis={dailyLoad}
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
      >
        {count > 0 ? t('partners.commitment', { dailyLoad }) : t('partners.selectFirst')}
      </Text>
      {isLimitReached && (
        <Text
          variant="caption"
          color="warning"
          align="center"
          maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
        >
          {t('partners.limitReached')}
        </Text>
      )}
      <Button
        size="large"
        icon={Send}
        label={count > 0 ? t('partners.send', { count }) : t('partners.sendNone')}
        loading={propose.isPending}
        disabled={count === 0}
        onPress={() => void sendOffers()}
      />
    </>
  );

  const canSelect = recommendedCount > 0;
  return (
    <StackScreen
      title={t('partners.title')}
      subtitle={appName && t('partners.subtitle', { appName })}
      onRefresh={onRefresh}
      footer={canSelect && footer}
    >
      {canSelect ? (
        <PartnerList suggestions={suggestions} selection={selection} disabled={propose.isPending} />
      ) : (
        <PartnersEmptyState suggestions={suggestions} />
      )}
      {outcome && <RefusalSheet outcome={outcome} onClose={() => setOutcome(undefined)} />}
    </StackScreen>
  );
}
