import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Outcome, Readiness } from '@/shared/api';
import {
  Button,
  ButtonRow,
  Column,
  confirm,
  SectionCard,
  showSnackbar,
  useShowError,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { useConfirmedRoundStart } from '../hooks/use-confirmed-round-start';
import { useRecordOutcome } from '../queries';

/** Records Google's answer. For a completed app, it also starts a new round. */
export function OutcomeCard({ readiness }: { readiness: Readiness }) {
  const { t } = useTranslation('readiness');
  const { formatDate } = useFormatters();
  const showError = useShowError();
  const mutation = useRecordOutcome(readiness.app.id);
  const { startRound, isStarting } = useConfirmedRoundStart(readiness);
  const date = readiness.outcomeAt && formatDate(readiness.outcomeAt);

  async function recordOutcome(outcome: Outcome) {
    const isConfirmed = await confirm({
      title: t(`outcome.${outcome}.title`),
      message: t(`outcome.${outcome}.message`),
      confirmLabel: t(`outcome.${outcome}.confirm`),
    });
    if (!isConfirmed) return;
    mutation.mutate(outcome, {
      onSuccess: () => showSnackbar(t(`outcome.${outcome}.done`)),
      onError: showError,
    });
  }

  function getOutcomeButtonProps(outcome: Outcome) {
    return {
      label: t(`outcome.${outcome}.action`),
      loading: mutation.isPending && mutation.variables === outcome,
      disabled: isStarting || (mutation.isPending && mutation.variables !== outcome),
      onPress: () => void recordOutcome(outcome),
    };
  }

  const roundButtonProps = {
    label: t('newRound.action'),
    loading: isStarting,
    disabled: mutation.isPending,
    onPress: startRound,
  };

  const outcomeButtons = (
    <ButtonRow>
      <Button {...getOutcomeButtonProps('rejected')} variant="secondary" />
      <Button {...getOutcomeButtonProps('approved')} />
    </ButtonRow>
  );

  if (readiness.app.status !== 'completed') {
    return (
      <SectionCard
        icon={MailQuestionMark}
        title={t('outcome.previousRound.title', { round: readiness.round - 1 })}
        description={t('outcome.previousRound.description')}
      >
        {outcomeButtons}
      </SectionCard>
    );
  }

  switch (readiness.outcome) {
    case 'approved':
      return (
        <SectionCard
          icon={PartyPopper}
          tone="success"
          title={t('outcome.approvedOn', { date })}
          description={t('outcome.approvedDescription')}
        >
          <Button {...roundButtonProps} variant="secondary" />
        </SectionCard>
      );
    case 'rejected':
      return (
        <SectionCard
          icon={RotateCcw}
          tone="warning"
          title={t('outcome.rejectedOn', { date })}
          description={t('outcome.rejectedDescription')}
        >
          <Column gap="none" style={styles.actions}>
            <Button {...roundButtonProps} />
            <Button
              {...getOutcomeButtonProps('approved')}
              variant="text"
              label={t('outcome.approvedAfterAll')}
            />
          </Column>
        </SectionCard>
      );
    case undefined:
      return (
        <SectionCard
          icon={MailQuestionMark}
          title={t('outcome.title')}
          description={t('outcome.description')}
        >
          <Column gap="none" style={styles.actions}>
            {outcomeButtons}
            <Button {...roundButtonProps} variant="text" />
          </Column>
        </SectionCard>
      );
  }
}

// The text button's touch target already leaves space below its label.
const styles = StyleSheet.create({ actions: { marginBottom: -spacing.md } });
