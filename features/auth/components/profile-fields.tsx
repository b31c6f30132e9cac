import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateMeBodyDisplayNameMax } from '@/shared/api/generated/limits/account';
import { Column, CountryPicker, FormTextField } from '@/shared/components';
import { useProblemMessages } from '@/shared/i18n';

import type { ProfileValues } from '../schemas';

/** The fields of `profileSchema`, for the form of the enclosing `FormProvider`. */
export function ProfileFields() {
  const { t } = useTranslation('auth');
  const { getFieldMessage } = useProblemMessages();
  const { control, setFocus } = useFormContext<ProfileValues>();
  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="displayName"
        label={t('profileFields.displayName')}
        hint={t('profileFields.displayNameHint')}
        characterLimit={updateMeBodyDisplayNameMax}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('testerEmail')}
      />
      <FormTextField
        control={control}
        name="testerEmail"
        label={t('profileFields.testerEmail')}
        hint={t('profileFields.testerEmailHint')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="country"
        render={({ field, fieldState: { error } }) => (
          <CountryPicker
            label={t('profileFields.country')}
            hint={t('profileFields.countryHint')}
            error={error?.message && getFieldMessage(field.name, error.message)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Column>
  );
}
