import { create } from 'zustand';

interface Launch {
  assignmentId: string;
  /** False when the day had been counted before this launch. */
  isFirstToday: boolean;
}

interface LaunchState {
  /** Set while the member is in the app under test. */
  current: Launch | null;
  /** Set after the member has come back from it, while the confirmation shows. */
  returned: Launch | null;
}

export const useLaunchStore = create<LaunchState>(() => ({ current: null, returned: null }));

export function recordLaunch(launch: Launch) {
  useLaunchStore.setState({ current: launch, returned: null });
}

export function recordReturn() {
  useLaunchStore.setState(({ current, returned }) => ({
    current: null,
    returned: current ?? returned,
  }));
}

export function clearLaunch() {
  useLaunchStore.setState({ current: null, returned: null });
}
