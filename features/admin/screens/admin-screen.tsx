import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, IconButton, Row, SegmentedControl, StackScreen } from '@/shared/components';

import { CaseList } from '../components/case-list';
import { DropList } from '../components/drop-list';
import { FlagList } from '../components/flag-list';
import { SelectionFooter } from '../components/selection-footer';
import { useActionSheet } from '../hooks/use-action-sheet';
import { useSelection } from '../hooks/use-selection';
import { useQueueCounts } from '../queries';

const SEGMENTS = ['cases', 'flags', 'drops'] as const;
/** The server stops counting above this. */
const MAX_EXACT_COUNT = 99;

type Segment = (typeof SEGMENTS)[number];

export function AdminScreen() {
  const { t } = useTranslation('admin');
  const [segment, setSegment] = useState<Segment>('cases');
  const selection = useSelection();
  const { requestAction, actionSheet } = useActionSheet(selection.stop);
  const { caseCount = 0, flagCount = 0 } = useQueueCounts().data ?? {};
  const counts = { cases: caseCount, flags: flagCount, drops: 0 };

  function formatSegment(value: Segment) {
    const label = t(`segment.${value}`);
    if (counts[value] === 0) return label;
    const total = counts[value] > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : counts[value];
    return t('segment.withCount', { label, total });
  }

  const header = (
    <SegmentedControl
      options={SEGMENTS.map((value) => ({ value, label: formatSegment(value) }))}
      value={segment}
      onChange={(nextSegment) => {
        selection.stop();
        setSegment(nextSegment);
      }}
    />
  );
  const links = [
    { label: t('suspended.title'), icon: UserX, onPress: () => router.push('/admin/suspended') },
    { label: t('log.title'), icon: ScrollText, onPress: () => router.push('/admin/audit-log') },
  ];

  return (
    <StackScreen
      title={t('title')}
      body="list"
      right={
        <Row gap="sm">
          {counts[segment] > 0 && !selection.isActive && (
            <IconButton
              icon={ListChecks}
              variant="square"
              label={t('selection.start')}
              onPress={selection.start}
            />
          )}
          <ActionMenu title={t('title')} actions={links} />
        </Row>
      }
      footer={
        selection.isActive && (
          <SelectionFooter
            type={segment === 'cases' ? 'dismiss_case' : 'dismiss_flag'}
            selection={selection}
            requestAction={requestAction}
          />
        )
      }
    >
      {segment === 'cases' && <CaseList header={header} selection={selection} />}
      {segment === 'flags' && (
        <FlagList header={header} selection={selection} requestAction={requestAction} />
      )}
      {segment === 'drops' && <DropList header={header} requestAction={requestAction} />}
      {actionSheet}
    </StackScreen>
  );
}
