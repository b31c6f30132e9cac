import { useState } from 'react';

import { ActionSheet } from '../components/action-sheet';
import type { ActionRequest } from '../queries';

export type RequestAction = (request: ActionRequest) => void;

/**
 * Returns `requestAction`, which opens the sheet that asks for a reason, and that sheet, which the
 * screen renders. A typed reason is kept until the action is taken or another one is requested.
 */
export function useActionSheet(onTaken?: () => void) {
  const [request, setRequest] = useState<ActionRequest>();
  const [isOpen, setIsOpen] = useState(false);

  const requestAction: RequestAction = (nextRequest) => {
    setRequest(nextRequest);
    setIsOpen(true);
  };

  const actionSheet = request && (
    <ActionSheet
      key={JSON.stringify(request)}
      request={request}
      visible={isOpen}
      onClose={() => setIsOpen(false)}
      onTaken={onTaken}
    />
  );
  return { requestAction, actionSheet };
}
