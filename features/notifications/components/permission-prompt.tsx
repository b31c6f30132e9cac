import { usePathname, useSegments } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDraft } from '@/features/registration';
import { useOpenAssignments } from '@/features/testing';
import { BottomSheet, Button, IconTile, Row, showSnackbar, Text } from '@/shared/components';
import { useOwnApps } from '@/shared/queries';
import { useAuthSession } from '@/shared/runtime';
import { getMemberKey, readStoredValue, writeStoredValue } from '@/shared/storage';

import {
  useNotificationPermission,
  useRequestPermission,
} from '../hooks/use-notification-permission';

/**
 * The reason that the prompt states. Undefined without one, and on every screen except the tabs
 * and the later steps of Register App, so that the sheet does not interrupt input.
 */
function usePromptReason(): 'test' | 'handshakes' | 'draft' | undefined {
  const hasTest = Boolean(useOpenAssignments().data?.length);
  const hasApp = Boolean(useOwnApps().data?.length);
  const { draft } = useDraft();
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');
  const isRegistering = usePathname() === '/register';

  if (isRegistering) return draft && draft.step !== 'basics' ? 'draft' : undefined;
  if (!isOnTab) return undefined;
  if (hasTest) return 'test';
  if (hasApp) return 'handshakes';
  return draft ? 'draft' : undefined;
}

function PermissionSheet({ onAnswer }: { onAnswer: () => void }) {
  const { t } = useTranslation('notifications');
  const reason = usePromptReason();
  const request = useRequestPermission();
  if (!reason) return null;

  async function requestPermission() {
    onAnswer();
    const isGranted = await request.mutateAsync();
    if (!isGranted) showSnackbar(t('permission.refused'));
  }

  return (
    <BottomSheet
      visible
      title={t(`permission.reasons.${reason}.title`)}
      onClose={onAnswer}
      footer={
        <>
          <Button size="large" label={t('permission.allow')} onPress={requestPermission} />
          <Button variant="text" label={t('permission.notNow')} onPress={onAnswer} />
        </>
      }
    >
      <Row gap="lg">
        <IconTile icon={BellRing} size={64} shape="circle" />
        <Text>{t(`permission.reasons.${reason}.message`)}</Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('permission.footnote')}
      </Text>
    </BottomSheet>
  );
}

function UnansweredPrompt({ storageKey }: { storageKey: string }) {
  const [isAnswered, setIsAnswered] = useState<boolean>();

  useEffect(() => {
    void readStoredValue(storageKey, z.boolean()).then((value) => setIsAnswered(value ?? false));
  }, [storageKey]);

  function recordAnswer() {
    setIsAnswered(true);
    void writeStoredValue(storageKey, true);
  }

  return isAnswered === false ? <PermissionSheet onAnswer={recordAnswer} /> : null;
}

/** Explains notifications and asks for the permission, once, when they are first useful. */
export function PermissionPrompt() {
  const permission = useNotificationPermission();
  const session = useAuthSession();
  if (permission !== 'undetermined' || !session) return null;
  return <UnansweredPrompt storageKey={getMemberKey(session.memberId, 'permission-prompt')} />;
}
