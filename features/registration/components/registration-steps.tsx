import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxRow, Column, CopyField, Notice, SkeletonBlock } from '@/shared/components';
import { useProblemMessages } from '@/shared/i18n';
import { useServerConfig } from '@/shared/runtime';
import { useServices, type LocalImage } from '@/shared/services';
import { sizes } from '@/shared/theme';

import type { RegistrationValues } from '../app-form';
import { DescriptionField, NameField, PackageIdField } from './app-text-fields';
import { IconPicker } from './icon-picker';

export function BasicsStep({ onComplete }: { onComplete: () => void }) {
  const { t } = useTranslation('registration');
  return (
    <>
      <NameField />
      <PackageIdField onSubmitEditing={onComplete} />
      <Notice icon={ShieldCheck} message={t('steps.basics.noConsoleAccess')} />
    </>
  );
}

export function DetailsStep() {
  const { fileStorage } = useServices();
  const { getFieldMessage } = useProblemMessages();
  const { control, getValues } = useFormContext<RegistrationValues>();
  const { field, fieldState } = useController({ control, name: 'icon' });
  const { name, packageId } = getValues();

  // The picker leaves its file in a cache that Android may purge before the draft is continued.
  async function changeIcon(icon: LocalImage | null) {
    field.onChange(icon && (await fileStorage.persist(icon)));
  }

  return (
    <>
      <IconPicker
        app={{ name, packageId, iconUrl: field.value?.uri }}
        onChange={changeIcon}
        error={fieldState.error?.message && getFieldMessage('icon', fieldState.error.message)}
      />
      <DescriptionField />
    </>
  );
}

function GroupAddress() {
  const { t } = useTranslation(['registration', 'common']);
  const config = useServerConfig();
  if (config.data) {
    return <CopyField value={config.data.groupAddress} label={t('steps.group.copyAddress')} />;
  }
  if (!config.isError) return <SkeletonBlock height={sizes.touchTarget} />;
  return (
    <Notice
      tone="error"
      message={t('steps.group.addressUnavailable')}
      action={{ label: t('common:actions.retry'), onPress: () => void config.refetch() }}
    />
  );
}

export function GroupStep() {
  const { t } = useTranslation('registration');
  const { getFieldMessage } = useProblemMessages();
  const { control } = useFormContext<RegistrationValues>();
  const { field, fieldState } = useController({ control, name: 'groupConfirmed' });
  return (
    <Column gap="sm">
      <GroupAddress />
      <CheckboxRow
        label={t('steps.group.confirmation')}
        checked={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message && getFieldMessage(field.name, fieldState.error.message)}
      />
      <Notice icon={Globe} message={t('steps.group.countries')} />
      <Notice icon={TriangleAlert} message={t('steps.group.listsOrGroups')} />
    </Column>
  );
}
