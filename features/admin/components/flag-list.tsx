import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlagReason, type FlagGroup } from '@/shared/api';
import {
  Button,
  ButtonRow,
  Card,
  CheckboxRow,
  MemberLine,
  PagedList,
  useMemberLabels,
} from '@/shared/components';

import type { RequestAction } from '../hooks/use-action-sheet';
import type { Selection } from '../hooks/use-selection';
import { useFlagGroups, useRefreshQueue } from '../queries';
import { AssignmentEvidence } from './assignment-evidence';
import { QueueEmptyState } from './queue-empty-state';
import { QueueFilters } from './queue-filters';

interface FlagControls {
  selection: Selection;
  requestAction: RequestAction;
}

function FlagGroupCard({ group, selection, requestAction }: FlagControls & { group: FlagGroup }) {
  const { t } = useTranslation('admin');
  const { tester, assignments } = group;
  const name = useMemberLabels().formatName(tester);
  const flags = assignments.flatMap(({ app, flag }) => (flag ? [{ ...flag, app }] : []));

  if (selection.isActive) {
    return (
      <Card>
        <MemberLine member={tester} />
        {flags.map(({ id, app, reason }) => (
          <CheckboxRow
            key={id}
            label={app.name}
            description={t(`assignment.reason.${reason}`)}
            checked={selection.ids.includes(id)}
            onChange={() => selection.toggle(id)}
          />
        ))}
      </Card>
    );
  }

  const dismissLabel = t('flags.dismiss', { count: flags.length });
  const suspendLabel = t('flags.suspend');
  const flagIds = flags.map(({ id }) => id);
  return (
    <Card>
      <MemberLine member={tester} onPress={() => router.push(`/admin/members/${tester.id}`)} />
      {assignments.map((assignment) => (
        <Card key={assignment.id} variant="inset">
          <AssignmentEvidence assignment={assignment} />
        </Card>
      ))}
      <ButtonRow>
        <Button
          variant="secondary"
          label={suspendLabel}
          accessibilityLabel={t('action.labelWithSubject', { label: suspendLabel, subject: name })}
          onPress={() => requestAction({ type: 'suspend', targetId: tester.id, subject: name })}
        />
        <Button
          label={dismissLabel}
          accessibilityLabel={t('action.labelWithSubject', { label: dismissLabel, subject: name })}
          onPress={() => requestAction({ type: 'dismiss_flag', ids: flagIds, subject: name })}
        />
      </ButtonRow>
    </Card>
  );
}

export function FlagList({ header, ...controls }: FlagControls & { header: ReactNode }) {
  const { t } = useTranslation('admin');
  const [reason, setReason] = useState<FlagReason>();
  const options = Object.values(FlagReason).map((value) => ({
    value,
    label: t(`assignment.reason.${value}`),
  }));
  return (
    <PagedList
      query={useFlagGroups(reason)}
      onRefresh={useRefreshQueue()}
      renderItem={(group) => <FlagGroupCard group={group} {...controls} />}
      header={
        <>
          {header}
          <QueueFilters
            options={options}
            value={reason}
            onChange={(nextReason) => {
              controls.selection.clear();
              setReason(nextReason);
            }}
          />
        </>
      }
      empty={<QueueEmptyState segment="flags" onShowAll={reason && (() => setReason(undefined))} />}
    />
  );
}
