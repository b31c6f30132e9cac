import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import type { App, MemberReference } from '@/shared/api';
import { ActionMenu, IconButton, navigateBack } from '@/shared/components';
import { useAuthSession } from '@/shared/runtime';

import { openAbuseReport } from '../abuse-report-route';
import { useSafetyActions } from '../hooks/use-safety-actions';

interface MemberMenuProps {
  member: MemberReference;
  /** For a screen that the block hides. */
  onBlocked?: () => void;
}

/** Reports or blocks a member. It renders nothing for oneself or a deleted member. */
export function MemberMenu({ member, onBlocked }: MemberMenuProps) {
  const { getSafetyActions, isBlocking } = useSafetyActions(onBlocked);
  const isSelf = useAuthSession()?.memberId === member.id;
  if (isSelf || member.displayName === '') return null;
  return (
    <ActionMenu
      title={member.displayName}
      loading={isBlocking}
      actions={getSafetyActions('member', member.id, member)}
    />
  );
}

/** Reports another member's app or blocks its owner, which leaves the app's screen. */
export function AppMenu({ app }: { app: App }) {
  const { getSafetyActions, isBlocking } = useSafetyActions(navigateBack);
  if (app.isOwn) return null;
  return (
    <ActionMenu
      title={app.name}
      loading={isBlocking}
      actions={getSafetyActions('app', app.id, app.owner)}
    />
  );
}

export function ReportMessageButton({ messageId }: { messageId: string }) {
  const { t } = useTranslation('safety');
  return (
    <IconButton
      icon={Flag}
      color="textSecondary"
      label={t('report.title.message')}
      onPress={() => openAbuseReport({ subjectType: 'message', subjectId: messageId })}
    />
  );
}
