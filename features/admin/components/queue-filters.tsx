import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FilterChip, Row } from '@/shared/components';
import { spacing } from '@/shared/theme';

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
    <Row wrap gap="sm" style={styles.row}>
      {options.map(({ value, label }) => (
        <FilterChip
          key={label}
          label={label}
          selected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </Row>
  );
}

// The chips' touch targets already space them vertically.
const styles = StyleSheet.create({ row: { rowGap: 0, marginVertical: -spacing.xs } });
