import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { App, AppRequirements } from '@/shared/api';
import {
  replaceAppRequirementsBodyAccessNotesMax,
  replaceAppRequirementsBodyPriceMax,
} from '@/shared/api/generated/limits/apps';
import {
  Button,
  Card,
  Column,
  FormTextField,
  MultiCountryPicker,
  navigateBack,
  showSnackbar,
  StackScreen,
  Text,
  useDiscardGuard,
  useShowError,
} from '@/shared/components';
import { applyServerFieldErrors, createOptionalTextSchema } from '@/shared/forms';

import { useReplaceRequirements } from '../queries';
import { AndroidVersionField } from './android-version-field';

const requirementsSchema = z.object({
  countries: z.array(z.string()),
  minApiLevel: z.number().nullable(),
  price: createOptionalTextSchema(replaceAppRequirementsBodyPriceMax),
  accessNotes: createOptionalTextSchema(replaceAppRequirementsBodyAccessNotesMax),
});

interface RequirementsFormProps {
  app: App;
  requirements: AppRequirements;
}

export function RequirementsForm({ app, requirements }: RequirementsFormProps) {
  const { t } = useTranslation(['readiness', 'common']);
  const showError = useShowError();
  const mutation = useReplaceRequirements(app.id);
  const { countries, minApiLevel = null, price = '', accessNotes = '' } = requirements;
  const form = useForm({
    resolver: zodResolver(requirementsSchema),
    // A refetch updates the fields that the member has not changed.
    values: { countries, minApiLevel, price, accessNotes },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const save = form.handleSubmit((values) =>
    mutation.mutate(
      { ...values, minApiLevel: values.minApiLevel ?? undefined },
      {
        onSuccess: () => {
          showSnackbar(t('requirements.saved'));
          allowLeaving();
          navigateBack();
        },
        onError: (error) => applyServerFieldErrors(error, form) || showError(error),
      },
    ),
  );

  return (
    <StackScreen
      title={t('requirements.title')}
      subtitle={app.name}
      footer={
        <Button
          size="large"
          label={t('common:actions.save')}
          loading={mutation.isPending}
          onPress={() => void save()}
        />
      }
    >
      <Text variant="caption" color="textSecondary">
        {t('requirements.intro')}
      </Text>
      <Card>
        <Column gap="lg">
          <Controller
            control={form.control}
            name="countries"
            render={({ field }) => (
              <MultiCountryPicker
                label={t('requirements.countries')}
                placeholder={t('requirements.everyCountry')}
                hint={t('requirements.countriesHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={form.control}
            name="minApiLevel"
            render={({ field }) => (
              <AndroidVersionField value={field.value} onChange={field.onChange} />
            )}
          />
          <FormTextField
            control={form.control}
            name="price"
            label={t('requirements.price')}
            placeholder={t('requirements.pricePlaceholder')}
            hint={t('requirements.priceHint')}
            autoCorrect={false}
            optional
          />
          <FormTextField
            control={form.control}
            name="accessNotes"
            label={t('requirements.accessNotes')}
            placeholder={t('requirements.accessNotesPlaceholder')}
            hint={t('requirements.accessNotesHint')}
            characterLimit={replaceAppRequirementsBodyAccessNotesMax}
            optional
            multiline
          />
        </Column>
      </Card>
    </StackScreen>
  );
}
