import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { useProblemMessages } from '@/shared/i18n';

import { EmptyState } from './empty-state';
import { Notice } from './notice';

export interface ErrorStateProps {
  /** A request error. `null` means that the request waits for a connection. */
  error: unknown;
  onRetry: () => void;
  /** `notice` is for one section of a screen, whose other content has loaded. */
  variant?: 'screen' | 'notice';
}

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({ error, onRetry, variant = 'screen' }: ErrorStateProps) {
  const { t } = useTranslation();
  const { getErrorMessage } = useProblemMessages();
  const content = {
    icon: CloudOff,
    title: t('errorState.title'),
    message: error === null ? t('errorState.offline') : getErrorMessage(error),
    action: { label: t('actions.retry'), icon: RotateCw, onPress: onRetry },
  };
  return variant === 'notice' ? (
    <Notice {...content} />
  ) : (
    <EmptyState {...content} tone="neutral" />
  );
}
