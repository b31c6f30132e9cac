import { useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

/** The cases or flags chosen for one dismissal. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const ids = selectedIds ?? [];
  return {
    isActive: selectedIds !== undefined,
    ids,
    start: () => setSelectedIds([]),
    stop: () => setSelectedIds(undefined),
    /** For a change of filter, so that no item that it hides is dismissed. */
    clear: () => setSelectedIds(selectedIds && []),
    toggle: (id: string) =>
      setSelectedIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]),
  };
}
