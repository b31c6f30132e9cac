import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';

import type { CaseSubjectType, MemberReference } from '@/shared/api';
import { confirm, showSnackbar, useShowError, type MenuAction } from '@/shared/components';
import { useMe } from '@/shared/runtime';

import { openAbuseReport } from '../abuse-report-route';
import { useBlockMember } from '../queries';

/** The menu actions that report a subject and block its author. */
export function useSafetyActions(onBlocked?: () => void) {
  const { t } = useTranslation('safety');
  const showError = useShowError();
  const isModerator = useMe().data?.isModerator ?? false;
  const blockMutation = useBlockMember();

  async function confirmBlock({ id, displayName: name }: MemberReference) {
    const isConfirmed = await confirm({
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await blockMutation.mutateAsync(id);
      showSnackbar(t('block.done', { name }));
      onBlocked?.();
    } catch (error) {
      showError(error);
    }
  }

  function getSafetyActions(
    subjectType: CaseSubjectType,
    subjectId: string,
    author: MemberReference,
  ): MenuAction[] {
    const name = author.displayName;
    const reportAction = {
      label: t(`report.title.${subjectType}`),
      icon: Flag,
      onPress: () => openAbuseReport({ subjectType, subjectId }),
    };
    const reviewAction = {
      label: t('menu.review', { name }),
      icon: Gavel,
      onPress: () => router.push(`/admin/members/${author.id}`),
    };
    const blockAction = {
      label: t('menu.block', { name }),
      icon: Ban,
      destructive: true,
      onPress: () => void confirmBlock(author),
    };
    return isModerator ? [reportAction, reviewAction, blockAction] : [reportAction, blockAction];
  }

  return { getSafetyActions, isBlocking: blockMutation.isPending };
}
