import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { useEnsureConsent } from '@/features/auth';
import type { SessionReport } from '@/shared/api';
import { showSnackbar, useOpenUrl, useShowError, type ButtonProps } from '@/shared/components';
import { useOfflineQueue, useServerClock } from '@/shared/runtime';
import { useServices } from '@/shared/services';

import { recordLaunch } from '../launch-store';
import type { TodayItem } from '../today';

type Installation = Pick<SessionReport, 'installed' | 'installerPackageName' | 'versionCode'>;

/**
 * The "Open app" button, which is the only source of Sessions. It queues one when the launch
 * succeeded or the app is missing. An `unknown` status is not missing: the launch decides.
 */
export function useOpenAppButton({ assignment, isOpenedToday }: TodayItem): ButtonProps {
  const { t } = useTranslation('testing');
  const { installedCheck, haptics, getDeviceInfo } = useServices();
  const queue = useOfflineQueue();
  const clock = useServerClock();
  const ensureConsent = useEnsureConsent();
  const openUrl = useOpenUrl();
  const { id: assignmentId, app, optedIn, storeUrl } = assignment;

  function queueSession(openedAt: Date, installation: Installation) {
    const { timeZone } = getDeviceInfo();
    return queue.enqueue({
      kind: 'session',
      appName: app.name,
      body: {
        id: randomUUID(),
        assignmentId,
        openedAt: openedAt.toISOString(),
        timeZone,
        ...installation,
      },
    });
  }

  function explainFailure(reason: 'missing' | 'failed', onPress: () => void) {
    haptics.play('error');
    showSnackbar(t(`launch.${reason}.message`, { name: app.name }), {
      label: t(`launch.${reason}.action`),
      onPress,
    });
  }

  async function openApp() {
    if (!(await ensureConsent())) return;
    // Android can suspend JavaScript once the other app is in front, so the time is read before.
    const openedAt = clock.now();
    const { status, ...packageInfo } = await installedCheck.check(app.packageId);

    if (status === 'missing') {
      await queueSession(openedAt, { installed: false });
      explainFailure('missing', () => openUrl(storeUrl));
    } else if (await installedCheck.launch(app.packageId)) {
      recordLaunch({ assignmentId, isFirstToday: !isOpenedToday });
      await queueSession(openedAt, { installed: true, ...packageInfo });
      // No day counts before "I opted in", so the member returns to the step that is missing.
      if (!optedIn) router.navigate(`/assignments/${assignmentId}/setup`);
    } else {
      explainFailure('failed', () => router.push(`/assignments/${assignmentId}/troubleshoot`));
    }
  }

  const { mutate, isPending } = useMutation({ mutationFn: openApp, onError: useShowError() });
  return {
    label: t('actions.openApp'),
    icon: Play,
    loading: isPending,
    onPress: mutate,
  };
}
