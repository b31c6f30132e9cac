import { useEffect, useEffectEvent } from 'react';

import { useServices, type ImagePurpose, type PickResult } from '@/shared/services';

/** Calls `onResult` on mount if Android killed the app while the image picker was open. */
export function usePendingPick(purpose: ImagePurpose, onResult: (result: PickResult) => void) {
  const { imagePicker } = useServices();
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    void imagePicker.getPendingResult(purpose).then((result) => {
      if (result) handleResult(result);
    });
  }, [imagePicker, purpose]);
}
