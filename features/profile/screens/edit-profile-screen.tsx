import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileFields, profileSchema, useUpdateMe } from '@/features/auth';
import {
  Button,
  Card,
  ListGroup,
  ListRow,
  navigateBack,
  Notice,
  showSnackbar,
  StackScreen,
  useDiscardGuard,
  useShowError,
} from '@/shared/components';
import { applyServerFieldErrors } from '@/shared/forms';
import { useMe } from '@/shared/runtime';

export function EditProfileScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const { data: member } = useMe();
  const updateMe = useUpdateMe();
  const showError = useShowError();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: member?.displayName ?? '',
      testerEmail: member?.testerEmail ?? '',
      country: member?.country ?? '',
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const submit = form.handleSubmit((values) =>
    updateMe.mutate(values, {
      onSuccess() {
        allowLeaving();
        navigateBack();
        showSnackbar(t('edit.saved'));
      },
      onError(error) {
        if (!applyServerFieldErrors(error, form)) showError(error);
      },
    }),
  );

  return (
    <StackScreen
      title={t('edit.title')}
      footer={
        <Button
          label={t('common:actions.save')}
          size="large"
          loading={updateMe.isPending}
          onPress={submit}
        />
      }
    >
      <Card>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
        {dirtyFields.testerEmail && (
          <Notice tone="warning" icon={Info} message={t('edit.testerEmailChanged')} />
        )}
      </Card>
      <ListGroup>
        <ListRow title={t('edit.signInEmail')} description={member?.email} />
        <ListRow
          title={t('edit.timeZone')}
          description={t('edit.timeZoneHint', { timeZone: member?.timeZone })}
        />
      </ListGroup>
    </StackScreen>
  );
}
