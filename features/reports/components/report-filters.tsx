import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BugReportStatus, BugReportType } from '@/shared/api';
import { Column, FilterChip, SegmentedControl } from '@/shared/components';
import { spacing } from '@/shared/theme';

import type { AppReportFilter } from '../queries';

const TYPE_OPTIONS = ['all', ...Object.values(BugReportType)] as const;

interface ReportFiltersProps {
  filter: AppReportFilter;
  onChange: (filter: AppReportFilter) => void;
}

export function ReportFilters({ filter, onChange }: ReportFiltersProps) {
  const { t } = useTranslation('reports');
  return (
    <Column gap="xs">
      <SegmentedControl
        options={TYPE_OPTIONS.map((value) => ({ value, label: t(`typeFilter.${value}`) }))}
        value={filter.type ?? 'all'}
        onChange={(type) => onChange({ ...filter, type: type === 'all' ? undefined : type })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          label={t('unread')}
          selected={filter.unreadOnly ?? false}
          onPress={() => onChange({ ...filter, unreadOnly: filter.unreadOnly ? undefined : true })}
        />
        {Object.values(BugReportStatus).map((status) => (
          <FilterChip
            key={status}
            label={t(`status.${status}`)}
            selected={filter.status === status}
            onPress={() =>
              onChange({ ...filter, status: filter.status === status ? undefined : status })
            }
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The chips scroll across the page margins, to the edge of the screen.
  scroller: { marginHorizontal: -spacing.lg, marginBottom: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
