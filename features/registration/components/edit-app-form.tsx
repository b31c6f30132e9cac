import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { App } from '@/shared/api';
import {
  Button,
  Card,
  Column,
  confirm,
  navigateBack,
  SectionHeader,
  showSnackbar,
  StackScreen,
  useDiscardGuard,
  useShowError,
} from '@/shared/components';
import { useProblemMessages } from '@/shared/i18n';

import { appTextSchema, type AppTextValues } from '../app-form';
import { applyAppRefusal } from '../apply-app-refusal';
import { useArchiveApp, useChangeAppIcon, useUpdateApp } from '../queries';
import { DescriptionField, NameField, PackageIdField } from './app-text-fields';
import { IconPicker } from './icon-picker';

/** The text fields are saved together. A picked icon is saved at once. */
export function EditAppForm({ app }: { app: App }) {
  const { t } = useTranslation(['registration', 'common']);
  const { getErrorMessage } = useProblemMessages();
  const showError = useShowError();
  const updateApp = useUpdateApp(app.id);
  const changeIcon = useChangeAppIcon(app.id);
  const archiveApp = useArchiveApp(app.id);
  const form = useForm<AppTextValues>({
    resolver: zodResolver(appTextSchema),
    // A refetch updates the fields that the member has not changed.
    values: { name: app.name, packageId: app.packageId, description: app.description ?? '' },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const save = form.handleSubmit((values) => {
    updateApp.mutate(values, {
      onSuccess: () => {
        showSnackbar(t('edit.saved'));
        allowLeaving();
        navigateBack();
      },
      onError: (error) => applyAppRefusal(error, form) || showError(error),
    });
  });

  async function confirmAndArchive() {
    const isConfirmed = await confirm({
      title: t('archive.confirmTitle', { name: app.name }),
      message: t('archive.confirmMessage'),
      confirmLabel: t('archive.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await archiveApp.mutateAsync();
      showSnackbar(t('archive.done', { name: app.name }));
      allowLeaving();
      router.dismissTo('/my-app');
    } catch (error) {
      showError(error);
    }
  }

  return (
    <StackScreen
      title={t('edit.title')}
      footer={
        <Button
          size="large"
          label={t('common:actions.save')}
          loading={updateApp.isPending}
          disabled={archiveApp.isPending}
          onPress={() => void save()}
        />
      }
    >
      <Card>
        <FormProvider {...form}>
          <Column gap="lg">
            <NameField />
            <PackageIdField isLocked={app.settings?.isPackageIdLocked} />
            <IconPicker
              app={app}
              isSaving={changeIcon.isPending}
              error={changeIcon.error ? getErrorMessage(changeIcon.error) : undefined}
              onChange={(icon) =>
                changeIcon.mutate(icon, {
                  onSuccess: () => showSnackbar(icon ? t('icon.saved') : t('icon.removed')),
                })
              }
            />
            <DescriptionField />
          </Column>
        </FormProvider>
      </Card>
      <Card>
        <SectionHeader title={t('archive.title')} description={t('archive.message')} />
        <Button
          variant="outline"
          icon={Archive}
          label={t('archive.action')}
          loading={archiveApp.isPending}
          onPress={() => void confirmAndArchive()}
        />
      </Card>
    </StackScreen>
  );
}
