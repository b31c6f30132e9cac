import { useTranslation } from 'react-i18next';

import { FilterChip, FilterChipRow } from '@/shared/components';

interface QueueFiltersProps<Value extends string> {
  options: { value: Value; label: string }[];
  /** Undefined selects all. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function QueueFilters<Value extends string>(props: QueueFiltersProps<Value>) {
  const { t } = useTranslation('admin');
  const options = [{ value: undefined, label: t('filter.all') }, ...props.options];
  return (
    <FilterChipRow>
      {options.map(({ value, label }) => (
        <FilterChip
          key={label}
          label={label}
          selected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </FilterChipRow>
  );
}
