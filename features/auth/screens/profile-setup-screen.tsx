import { zodResolver } from '@hookform/resolvers/zod';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CheckboxRow,
  Column,
  Row,
  StackScreen,
  useShowError,
} from '@/shared/components';
import { applyServerFieldErrors } from '@/shared/forms';
import { useProblemMessages } from '@/shared/i18n';
import { useMe } from '@/shared/runtime';
import { useServices } from '@/shared/services';

import { Intro } from '../components/intro';
import { ProfileFields } from '../components/profile-fields';
import { SignOutButton } from '../components/sign-out-button';
import { useOpenLegalPage } from '../hooks/use-open-legal-page';
import { useUpdateMe } from '../queries';
import { profileSetupSchema } from '../schemas';

export function ProfileSetupScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { getFieldMessage } = useProblemMessages();
  const { data: member } = useMe();
  const { timeZone, androidApiLevel, country } = useServices().getDeviceInfo();
  const updateMe = useUpdateMe();
  const showError = useShowError();
  const openLegalPage = useOpenLegalPage();
  const form = useForm({
    resolver: zodResolver(profileSetupSchema),
    defaultValues: {
      displayName: member?.displayName ?? '',
      testerEmail: member?.testerEmail ?? '',
      country: member?.country ?? country ?? '',
      termsAccepted: false,
    },
  });

  const submit = form.handleSubmit((values) =>
    updateMe.mutate(
      { ...values, timeZone, androidApiLevel },
      {
        onError(error) {
          if (!applyServerFieldErrors(error, form)) showError(error);
        },
      },
    ),
  );

  return (
    <StackScreen
      onBack={null}
      footer={
        <Column gap="sm">
          <Controller
            control={form.control}
            name="termsAccepted"
            render={({ field, fieldState: { error } }) => (
              <CheckboxRow
                label={t('setup.acceptTerms')}
                checked={field.value}
                onChange={field.onChange}
                error={error?.message && getFieldMessage(field.name, error.message)}
              />
            )}
          />
          <Button
            label={t('common:actions.continue')}
            size="large"
            loading={updateMe.isPending}
            onPress={submit}
          />
        </Column>
      }
    >
      <Intro icon={UserRoundPen} title={t('setup.title')} message={t('setup.message')} />
      <Card>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
      </Card>
      <Row wrap justify="space-evenly" gap="none">
        <Button variant="text" label={t('setup.terms')} onPress={() => openLegalPage('terms')} />
        <Button
          variant="text"
          label={t('setup.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
        <SignOutButton />
      </Row>
    </StackScreen>
  );
}
