import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseKind, type ModerationCase } from '@/shared/api';
import { Card, CheckboxRow, PagedList, Text } from '@/shared/components';

import { useCaseLabels } from '../hooks/use-case-labels';
import type { Selection } from '../hooks/use-selection';
import { useCases, useRefreshQueue } from '../queries';
import { CaseHeading } from './case-heading';
import { QueueEmptyState } from './queue-empty-state';
import { QueueFilters } from './queue-filters';

function CaseCard({ item, selection }: { item: ModerationCase; selection: Selection }) {
  const { t } = useTranslation('admin');
  const { formatCaseTitle, formatCaseSubject } = useCaseLabels();

  if (selection.isActive) {
    const isDismissible = item.allowedActions.includes('dismiss_case');
    const isSelected = selection.ids.includes(item.id);
    return (
      <Card tone={isSelected ? 'primary' : undefined}>
        <CheckboxRow
          label={formatCaseTitle(item)}
          description={isDismissible ? formatCaseSubject(item) : t('selection.notDismissible')}
          disabled={!isDismissible}
          checked={isSelected}
          onChange={() => selection.toggle(item.id)}
        />
      </Card>
    );
  }
  return (
    <Card onPress={() => router.push(`/admin/cases/${item.id}`)}>
      <CaseHeading item={item} />
      <Card variant="inset">
        <Text variant="caption" numberOfLines={2}>
          {item.excerpt.replace(/\n+/g, ' · ')}
        </Text>
      </Card>
    </Card>
  );
}

export function CaseList({ header, selection }: { header: ReactNode; selection: Selection }) {
  const { t } = useTranslation('admin');
  const [kind, setKind] = useState<CaseKind>();
  const options = Object.values(CaseKind).map((value) => ({ value, label: t(`filter.${value}`) }));
  return (
    <PagedList
      query={useCases(kind)}
      onRefresh={useRefreshQueue()}
      renderItem={(item) => <CaseCard item={item} selection={selection} />}
      header={
        <>
          {header}
          <QueueFilters
            options={options}
            value={kind}
            onChange={(nextKind) => {
              selection.clear();
              setKind(nextKind);
            }}
          />
        </>
      }
      empty={<QueueEmptyState segment="cases" onShowAll={kind && (() => setKind(undefined))} />}
    />
  );
}
