import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { App } from '@/shared/api';
import {
  Button,
  ButtonRow,
  Card,
  Column,
  confirm,
  Notice,
  showSnackbar,
  StackScreen,
  StatusChip,
  Stepper,
  Text,
} from '@/shared/components';
import { useProblemMessages } from '@/shared/i18n';
import { useServices } from '@/shared/services';

import { REGISTRATION_STEPS } from '../app-form';
import type { LocalDraft } from '../draft/draft-record';
import type { DraftStore } from '../draft/draft-store';
import { useRegistrationForm } from '../hooks/use-registration-form';
import { BasicsStep, DetailsStep, GroupStep } from './registration-steps';

/** Leaves the form from any step, whereas Android's back button returns to the previous step. */
function closeForm() {
  if (router.canDismiss()) router.dismiss();
  else router.replace('/');
}

interface RegistrationFormProps {
  draft: LocalDraft | null;
  draftStore: DraftStore;
  hasWriteFailed: boolean;
}

export function RegistrationForm({ draft, draftStore, hasWriteFailed }: RegistrationFormProps) {
  const { t } = useTranslation(['registration', 'common']);
  const { getErrorMessage } = useProblemMessages();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const { form, step, stepIndex, showNextStep, showPreviousStep, submit, submitError } =
    useRegistrationForm({ initialDraft: draft, draftStore, onRegistered: showRegisteredApp });
  const { isSubmitting } = form.formState;

  usePreventRemove(stepIndex > 0, ({ data }) => {
    if (data.action.type === 'GO_BACK') showPreviousStep();
    else navigation.dispatch(data.action);
  });

  function showRegisteredApp(app: App) {
    haptics.play('success');
    showSnackbar(t('registered', { name: app.name }));
    router.dismissTo({ pathname: '/my-app', params: { appId: app.id } });
  }

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
    if (!isConfirmed) return;
    draftStore.discard();
    closeForm();
  }

  const saveStatus = hasWriteFailed ? (
    <StatusChip tone="error" label={t('notSaved')} />
  ) : (
    <StatusChip tone="success" icon={Check} label={t('saved')} />
  );

  const footer = (
    <>
      {submitError ? <Notice tone="error" message={getErrorMessage(submitError)} /> : null}
      <ButtonRow>
        {stepIndex > 0 && (
          <Button
            size="large"
            variant="secondary"
            label={t('common:actions.back')}
            accessibilityLabel={t('previousStep')}
            disabled={isSubmitting}
            onPress={showPreviousStep}
          />
        )}
        <Button
          size="large"
          label={step === 'group' ? t('submit') : t('next')}
          loading={isSubmitting}
          onPress={() => void (step === 'group' ? submit() : showNextStep())}
        />
      </ButtonRow>
    </>
  );

  return (
    <StackScreen
      title={t('title')}
      onBack={closeForm}
      status={draft && saveStatus}
      footer={footer}
      scrollResetKey={step}
    >
      <Card>
        <Column gap="xl">
          <Stepper
            steps={REGISTRATION_STEPS.map((name) => t(`steps.${name}.label`))}
            currentIndex={stepIndex}
          />
          <Column gap="lg">
            <Column gap="sm">
              <Text role="heading" variant="section" aria-live="polite">
                {t(`steps.${step}.title`)}
              </Text>
              <Text color="textSecondary">{t(`steps.${step}.message`)}</Text>
            </Column>
            <FormProvider {...form}>
              {step === 'basics' && <BasicsStep onComplete={() => void showNextStep()} />}
              {step === 'details' && <DetailsStep />}
              {step === 'group' && <GroupStep />}
            </FormProvider>
          </Column>
        </Column>
      </Card>
      {draft && (
        <Button
          variant="text"
          icon={Trash}
          label={t('discard.action')}
          disabled={isSubmitting}
          onPress={() => void discardDraft()}
        />
      )}
    </StackScreen>
  );
}
