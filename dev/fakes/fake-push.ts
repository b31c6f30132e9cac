import type { PushService } from '@/shared/services';

import type { PhoneStore } from './phone-state';

const INSTALLATION_TOKEN = 'fake-installation-token';

function omitNotice<Notice extends { id: string }>(notices: Notice[], id: string): Notice[] {
  return notices.filter((notice) => notice.id !== id);
}

export function createFakePush(phone: PhoneStore): PushService {
  return {
    async register() {
      if (phone.getState().notificationPermission === 'undetermined') {
        phone.setState((state) => ({ notificationPermission: state.permissionAnswer }));
      }
      return phone.getState().notificationPermission === 'granted' ? INSTALLATION_TOKEN : null;
    },

    getPermission: async () => phone.getState().notificationPermission,

    onReceive: (handler) =>
      phone.subscribe((state, previousState) => {
        const newNotices = state.shownNotices.filter(
          (notice) => !previousState.shownNotices.includes(notice),
        );
        newNotices.forEach((notice) => handler(notice));
      }),

    onTap(handler) {
      function deliverTap() {
        const { pendingTap } = phone.getState();
        if (!pendingTap) return;
        phone.setState({ pendingTap: null });
        handler(pendingTap);
      }
      deliverTap();
      return phone.subscribe(deliverTap);
    },

    // A repeated id is recorded again, so that a test can tell that a notice was shown twice.
    async showNow(payload) {
      if (phone.getState().notificationPermission !== 'granted') return;
      phone.setState((state) => ({ shownNotices: [...state.shownNotices, payload] }));
    },

    scheduleLocal: async (at, payload) =>
      phone.setState((state) => ({
        scheduledNotices: [
          ...omitNotice(state.scheduledNotices, payload.id),
          { ...payload, at: at.toISOString() },
        ],
      })),

    listScheduledIds: async () => phone.getState().scheduledNotices.map((notice) => notice.id),

    cancelLocal: async (id) =>
      phone.setState((state) => ({ scheduledNotices: omitNotice(state.scheduledNotices, id) })),

    clearAll: async () => phone.setState({ scheduledNotices: [], shownNotices: [] }),
  };
}
