import { router } from 'expo-router';

const TAB_PATH_PATTERN = /^\/(handshakes|testing|my-app)(\?|$)/;

interface Subject {
  appId?: string;
  targetId?: string;
}

/** The routes that notifications and reminders open. */
const HREF_BUILDERS = {
  app: ({ appId }) => `/apps/${appId}`,
  appReports: ({ appId }) => `/my-apps/${appId}/reports`,
  assignment: ({ targetId }) => `/assignments/${targetId}`,
  credits: () => '/credits',
  draft: () => '/register',
  editApp: ({ appId }) => `/my-apps/${appId}/edit`,
  editProfile: () => '/settings/profile',
  handshake: ({ targetId }) => `/handshakes/${targetId}`,
  help: () => '/settings/help',
  moderationCase: ({ targetId }) => `/admin/cases/${targetId}`,
  offers: () => '/handshakes?box=incoming',
  ownApp: ({ appId }) => `/my-app?appId=${appId}`,
  ownReports: ({ targetId }) => `/reports?assignmentId=${targetId}`,
  readiness: ({ appId }) => `/my-apps/${appId}/readiness`,
  report: ({ targetId }) => `/reports/${targetId}`,
  setup: ({ targetId }) => `/assignments/${targetId}/setup`,
  testers: ({ appId }) => `/my-apps/${appId}/testers`,
  testing: () => '/testing',
  thread: ({ targetId }) => `/assignments/${targetId}/thread`,
} satisfies Record<string, (subject: Subject) => string>;

export type Destination = keyof typeof HREF_BUILDERS;

export function buildHref(destination: Destination, subject: Subject = {}): string {
  return HREF_BUILDERS[destination](subject);
}

/** Returns to the existing tabs for a tab's route, instead of stacking a second copy of them. */
export function openHref(href: string): void {
  if (TAB_PATH_PATTERN.test(href) && router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
