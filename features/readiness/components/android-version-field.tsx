import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Column, RadioRow, SelectField } from '@/shared/components';
import { ANDROID_VERSIONS_BY_API_LEVEL } from '@/shared/i18n/android-versions';

const OPTIONS = [null, ...Object.keys(ANDROID_VERSIONS_BY_API_LEVEL).map(Number)];

interface AndroidVersionFieldProps {
  /** An API level, or null for any version. */
  value: number | null;
  onChange: (apiLevel: number | null) => void;
}

export function AndroidVersionField({ value, onChange }: AndroidVersionFieldProps) {
  const { t } = useTranslation('readiness');
  const [isOpen, setIsOpen] = useState(false);
  const label = t('requirements.android');

  function formatApiLevel(apiLevel: number | null): string {
    if (apiLevel === null) return t('requirements.anyAndroid');
    const version = ANDROID_VERSIONS_BY_API_LEVEL[apiLevel];
    return version
      ? t('requirements.androidVersion', { version, apiLevel })
      : t('requirements.apiLevel', { apiLevel });
  }

  return (
    <>
      <SelectField label={label} value={formatApiLevel(value)} onPress={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Column gap="none">
          {OPTIONS.map((apiLevel) => (
            <RadioRow
              key={apiLevel ?? 'any'}
              label={formatApiLevel(apiLevel)}
              selected={apiLevel === value}
              onPress={() => {
                onChange(apiLevel);
                setIsOpen(false);
              }}
            />
          ))}
        </Column>
      </BottomSheet>
    </>
  );
}
