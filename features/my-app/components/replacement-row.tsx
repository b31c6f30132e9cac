import UserCheck from 'lucide-react-native/icons/user-check';
import UserSearch from 'lucide-react-native/icons/user-search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import type { ReplacementRequest } from '@/shared/api';
import {
  confirm,
  IconButton,
  ListRow,
  showSnackbar,
  useMemberLabels,
  useShowError,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { useCancelReplacementRequest } from '../queries';

function useProgressText(request: ReplacementRequest): string {
  const { t } = useTranslation('my-app');
  const { formatTimeUntil } = useFormatters();
  const { progress, askedNames, askedCount, nextOfferAt } = request;

  if (progress === 'allowance_reached') return t('replacement.allowanceReached');
  if (progress === 'asking') {
    const names = askedNames.join(t('replacement.nameSeparator'));
    const otherCount = askedCount - askedNames.length;
    return otherCount > 0
      ? t('replacement.askingMore', { names, count: otherCount })
      : t('replacement.asking', { names });
  }
  return nextOfferAt
    ? t('replacement.nobodyUntil', { duration: formatTimeUntil(nextOfferAt) })
    : t('replacement.nobody');
}

export function ReplacementRow({ request }: { request: ReplacementRequest }) {
  const { t } = useTranslation('my-app');
  const { formatName } = useMemberLabels();
  const showError = useShowError();
  const progressText = useProgressText(request);
  const cancelRequest = useCancelReplacementRequest(request.id);
  const name = formatName({ displayName: request.replacedTesterName });

  async function confirmAndCancel() {
    const isConfirmed = await confirm({
      title: t('replacement.cancel.title'),
      message: t('replacement.cancel.message', { name }),
      confirmLabel: t('replacement.cancel.label'),
      cancelLabel: t('replacement.cancel.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await cancelRequest.mutateAsync();
    showSnackbar(t('replacement.cancel.done'));
  }

  if (request.state === 'filled') {
    const acceptedBy = formatName({ displayName: request.acceptedByName ?? '' });
    return (
      <ListRow
        icon={UserCheck}
        tone="success"
        title={t('replacement.filled.title', { name: acceptedBy })}
        description={t('replacement.filled.message', { name })}
      />
    );
  }

  return (
    <ListRow
      icon={UserSearch}
      tone="warning"
      title={t('replacement.title', { name })}
      description={progressText}
      trailing={
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('replacement.cancel.labelFor', { name })}
          loading={cancelRequest.isPending}
          onPress={() => void confirmAndCancel().catch(showError)}
        />
      }
    />
  );
}
