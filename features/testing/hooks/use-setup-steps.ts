import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnsureConsent, useUpdateMe } from '@/features/auth';
import { useOpenUrl, useShowError, type ButtonProps } from '@/shared/components';
import { useMe, useServerConfig } from '@/shared/runtime';

import { useConfirmOptIn, useInstallStatus } from '../queries';
import type { TodayItem } from '../today';
import { useOpenAppButton } from './use-open-app';

export interface SetupStep {
  name: 'joinGroup' | 'optIn' | 'install' | 'confirm' | 'open';
  isDone: boolean;
  /** A Google step works only with the account of the member's tester email. */
  isGoogleStep: boolean;
  /** The first is the step's main action. */
  actions: ButtonProps[];
}

/** The steps to activation. Google does not reveal an opt-in, so opening its link ticks that step. */
export function useSetupSteps(item: TodayItem): SetupStep[] {
  const { t } = useTranslation('testing');
  const { id, app, optedIn, optInUrl, storeUrl } = item.assignment;
  const isGroupJoined = useMe().data?.groupJoined ?? false;
  const groupUrl = useServerConfig().data?.groupUrl;
  const installStatus = useInstallStatus(app.packageId);
  const openUrl = useOpenUrl();
  const showError = useShowError();
  const ensureConsent = useEnsureConsent();
  const updateMe = useUpdateMe();
  const confirmOptIn = useConfirmOptIn(id);
  const openApp = useOpenAppButton(item);
  const [openedUrls, setOpenedUrls] = useState<string[]>([]);

  function openStepUrl(url: string) {
    openUrl(url);
    setOpenedUrls([...openedUrls, url]);
  }

  async function confirmWithConsent() {
    if (await ensureConsent()) confirmOptIn.mutate(undefined, { onError: showError });
  }

  const openGroup: ButtonProps = {
    label: t('setup.joinGroup.action'),
    icon: ExternalLink,
    disabledReason: groupUrl ? undefined : t('setup.joinGroup.unavailable'),
    onPress: () => groupUrl && openUrl(groupUrl),
  };
  const confirmGroup: ButtonProps = {
    label: t('setup.joinGroup.confirm'),
    loading: updateMe.isPending,
    onPress: () => updateMe.mutate({ groupJoined: true }, { onError: showError }),
  };

  return [
    {
      name: 'joinGroup',
      isDone: isGroupJoined,
      isGoogleStep: true,
      actions: isGroupJoined ? [openGroup] : [openGroup, confirmGroup],
    },
    {
      name: 'optIn',
      isDone: optedIn || openedUrls.includes(optInUrl),
      isGoogleStep: true,
      actions: [
        { label: t('actions.optInLink'), icon: ExternalLink, onPress: () => openStepUrl(optInUrl) },
      ],
    },
    {
      name: 'install',
      isDone:
        installStatus === 'installed' ||
        (installStatus !== 'missing' && openedUrls.includes(storeUrl)),
      isGoogleStep: true,
      actions: [
        { label: t('actions.install'), icon: Download, onPress: () => openStepUrl(storeUrl) },
      ],
    },
    {
      name: 'confirm',
      isDone: optedIn,
      isGoogleStep: false,
      actions: optedIn
        ? []
        : [
            {
              label: t('setup.confirm.action'),
              loading: confirmOptIn.isPending,
              onPress: () => void confirmWithConsent(),
            },
          ],
    },
    { name: 'open', isDone: false, isGoogleStep: false, actions: [openApp] },
  ];
}
