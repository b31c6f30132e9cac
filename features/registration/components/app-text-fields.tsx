import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PackageClaimButton } from '@/features/safety';
import { FormTextField } from '@/shared/components';

import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, type AppTextValues } from '../app-form';
import { extractPackageIdFromLink } from '../package-id';

export function NameField() {
  const { t } = useTranslation('registration');
  const { control, setFocus } = useFormContext<AppTextValues>();
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('name.label')}
      placeholder={t('name.placeholder')}
      characterLimit={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="off"
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => setFocus('packageId')}
    />
  );
}

interface PackageIdFieldProps {
  isLocked?: boolean;
  onSubmitEditing?: () => void;
}

/** A pasted Play link is replaced by its package id. */
export function PackageIdField({ isLocked = false, onSubmitEditing }: PackageIdFieldProps) {
  const { t } = useTranslation('registration');
  const { control, setValue } = useFormContext<AppTextValues>();
  const { errors } = useFormState({ control, name: 'packageId' });
  const conflictingAppId = errors.packageId?.types?.conflictingAppId;

  function replaceLink(text: string) {
    const packageId = extractPackageIdFromLink(text);
    if (packageId) setValue('packageId', packageId, { shouldDirty: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="packageId"
        label={t('packageId.label')}
        placeholder={t('packageId.placeholder')}
        hint={isLocked ? t('packageId.locked') : t('packageId.hint')}
        editable={!isLocked}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={replaceLink}
        onSubmitEditing={onSubmitEditing}
      />
      {typeof conflictingAppId === 'string' && <PackageClaimButton appId={conflictingAppId} />}
    </>
  );
}

export function DescriptionField() {
  const { t } = useTranslation('registration');
  const { control } = useFormContext<AppTextValues>();
  return (
    <FormTextField
      control={control}
      name="description"
      label={t('description.label')}
      placeholder={t('description.placeholder')}
      characterLimit={MAX_DESCRIPTION_LENGTH}
      optional
      multiline
    />
  );
}
