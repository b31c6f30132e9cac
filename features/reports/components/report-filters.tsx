import { useTranslation } from 'react-i18next';

import { BugReportStatus, BugReportType } from '@/shared/api';
import { Column, FilterChip, FilterChipRow, SegmentedControl } from '@/shared/components';

import type { AppReportFilter } from '../queries';

const TYPE_OPTIONS = ['all', ...Object.values(BugReportType)] as const;

interface ReportFiltersProps {
  filter: AppReportFilter;
  onChange: (filter: AppReportFilter) => void;
}

export function ReportFilters({ filter, onChange }: ReportFiltersProps) {
  const { t } = useTranslation('reports');
  return (
    <Column gap="sm">
      <SegmentedControl
        options={TYPE_OPTIONS.map((value) => ({ value, label: t(`typeFilter.${value}`) }))}
        value={filter.type ?? 'all'}
        onChange={(type) => onChange({ ...filter, type: type === 'all' ? undefined : type })}
      />
      <FilterChipRow>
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
      </FilterChipRow>
    </Column>
  );
}
