import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, ListRow, RadioRow } from '@/shared/components';
import { useThemePreference, type ThemePreference } from '@/shared/theme';

const options: ThemePreference[] = ['system', 'light', 'dark'];

export function ThemeRow() {
  const { t } = useTranslation('profile');
  const { preference, setPreference } = useThemePreference();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={SunMoon}
        title={t('theme.title')}
        value={t(`theme.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} onClose={() => setIsOpen(false)} title={t('theme.title')}>
        <View role="radiogroup">
          {options.map((option) => (
            <RadioRow
              key={option}
              label={t(`theme.${option}`)}
              selected={option === preference}
              onPress={() => {
                setPreference(option);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
