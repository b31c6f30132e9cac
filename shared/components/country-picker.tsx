import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { getCountryName, searchCountries, type Country } from '@/shared/i18n';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { SearchField } from './search-field';
import { SelectField } from './select-field';
import { CheckboxRow, RadioRow } from './selection-rows';
import { Text } from './text';

interface CountrySheetProps {
  title: string;
  onClose: () => void;
  renderCountry: (country: Country) => ReactElement;
  footer?: ReactNode;
}

function CountrySheet({ title, onClose, renderCountry, footer }: CountrySheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <BottomSheet visible onClose={onClose} title={title} body="list" footer={footer}>
      <SearchField placeholder={t('country.search')} value={query} onChangeText={setQuery} />
      <FlatList
        data={searchCountries(query)}
        keyExtractor={(country) => country.code}
        renderItem={({ item }) => renderCountry(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text color="textSecondary">{t('country.noMatch', { query })}</Text>}
      />
    </BottomSheet>
  );
}

interface CountryPickerProps<Value> {
  label: string;
  /** ISO 3166-1 alpha-2. */
  value: Value;
  onChange: (value: Value) => void;
  placeholder?: string;
  hint?: string;
  error?: string;
}

/** Selects one country. An empty `value` means none. */
export function CountryPicker({ value, onChange, ...fieldProps }: CountryPickerProps<string>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        placeholder={t('country.choose')}
        {...fieldProps}
        value={getCountryName(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CountrySheet
          title={fieldProps.label}
          onClose={() => setIsOpen(false)}
          renderCountry={({ code, name }) => (
            <RadioRow
              label={name}
              selected={code === value}
              onPress={() => {
                onChange(code);
                setIsOpen(false);
              }}
            />
          )}
        />
      )}
    </>
  );
}

/** Selects any number of countries. */
export function MultiCountryPicker({
  value,
  onChange,
  ...fieldProps
}: CountryPickerProps<string[]>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        placeholder={t('country.chooseSeveral')}
        {...fieldProps}
        value={value.map(getCountryName).join(', ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CountrySheet
          title={fieldProps.label}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('actions.done')} onPress={() => setIsOpen(false)} />}
          renderCountry={({ code, name }) => (
            <CheckboxRow
              label={name}
              checked={value.includes(code)}
              onChange={(checked) =>
                onChange(checked ? [...value, code] : value.filter((other) => other !== code))
              }
            />
          )}
        />
      )}
    </>
  );
}
