import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip } from '@/shared/components';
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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ value, label }) => (
        <FilterChip
          key={label}
          label={label}
          selected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll across the page margins, and their touch targets space them vertically.
  scroller: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
