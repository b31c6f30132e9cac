import { useState } from 'react';

import type { App, SuggestedPartners } from '@/shared/api';

/** The selected suggestions. One that a refetch removes is no longer selected. */
export function usePartnerSelection(suggestions: SuggestedPartners) {
  const { items, proposalAllowance, missingTesterCount } = suggestions;
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedApps = items.filter((app) => selectedIds.includes(app.id));
  /** The first suggestions, as many as the app lacks testers and the member may still ask. */
  const recommendedApps = items.slice(0, Math.min(missingTesterCount, proposalAllowance));

  return {
    selectedApps,
    recommendedCount: recommendedApps.length,
    isLimitReached: selectedApps.length >= proposalAllowance,
    isSelected: (app: App) => selectedIds.includes(app.id),
    setSelected: (app: App, isSelected: boolean) =>
      setSelectedIds((ids) => (isSelected ? [...ids, app.id] : ids.filter((id) => id !== app.id))),
    selectRecommended: () => setSelectedIds(recommendedApps.map((app) => app.id)),
    clear: () => setSelectedIds([]),
  };
}

export type PartnerSelection = ReturnType<typeof usePartnerSelection>;
