import { useTranslation } from 'react-i18next';

import { dismissQueueItemsBodyCaseIdsMax } from '@/shared/api/generated/limits/moderation';
import { Button, ButtonRow } from '@/shared/components';

import type { RequestAction } from '../hooks/use-action-sheet';
import type { Selection } from '../hooks/use-selection';

interface SelectionFooterProps {
  type: 'dismiss_case' | 'dismiss_flag';
  selection: Selection;
  requestAction: RequestAction;
}

export function SelectionFooter({ type, selection, requestAction }: SelectionFooterProps) {
  const { t } = useTranslation(['admin', 'common']);
  const { ids } = selection;
  const count = ids.length;

  function getDisabledReason() {
    if (count === 0) return t('selection.empty');
    if (count <= dismissQueueItemsBodyCaseIdsMax) return undefined;
    return t('selection.tooMany', { maxCount: dismissQueueItemsBodyCaseIdsMax });
  }

  return (
    <ButtonRow>
      <Button
        size="large"
        variant="secondary"
        label={t('common:actions.cancel')}
        onPress={selection.stop}
      />
      <Button
        size="large"
        label={t('selection.dismiss', { count })}
        disabledReason={getDisabledReason()}
        onPress={() => requestAction({ type, ids, subject: t('selection.subject', { count }) })}
      />
    </ButtonRow>
  );
}
