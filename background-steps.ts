import { recoverPurchases } from '@/features/credits';
import { refreshReminders, showNewNotifications } from '@/features/notifications';
import { syncDraft } from '@/features/registration';
import { queueInstallChecks } from '@/features/testing';
import type { BackgroundStep } from '@/shared/runtime';

/** What the background task does, in this order, after it has sent the offline queue. */
export const backgroundSteps: BackgroundStep[] = [
  queueInstallChecks,
  syncDraft,
  recoverPurchases,
  showNewNotifications,
  refreshReminders,
];
