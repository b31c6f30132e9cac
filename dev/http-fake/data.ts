import type {
  App,
  Application,
  AppOverview,
  Assignment,
  BlockedMember,
  BugReport,
  CreditCatalog,
  CreditTx,
  Draft,
  Feature,
  FeatureNote,
  Handshake,
  InviteEligibility,
  InvitePreview,
  Message,
  ModerationAction,
  ModerationCase,
  Notification,
  NotificationSettings,
  Readiness,
  Release,
  ReplacementOffer,
  ServerConfig,
  SuspendedMember,
} from '@/shared/api';

import { buildMember } from './builders';

/** What the fake server holds, as the signed-in member sees it. */
export function createFakeData() {
  return {
    member: buildMember(),
    config: {
      groupAddress: 'dozen-testers@googlegroups.com',
      groupUrl: 'https://groups.google.com/g/dozen-testers',
      supportEmail: 'support@dozen.test',
      googleSignInEnabled: true,
      purchasesEnabled: true,
    } as ServerConfig,

    apps: [] as App[],
    draft: undefined as Draft | undefined,
    handshakes: [] as Handshake[],
    replacementOffers: [] as ReplacementOffer[],
    /** The valid invites to other members' apps. */
    receivedInvites: [] as {
      token: string;
      preview: InvitePreview;
      eligibility: InviteEligibility;
    }[],

    /** The member's own, and those of the testers of the member's apps. */
    assignments: [] as Assignment[],
    overviews: [] as AppOverview[],
    /** Reports and messages are newest first. */
    reports: [] as BugReport[],
    messages: [] as Message[],

    /** These five belong to whichever own app is requested. Applications are in round order. */
    readiness: undefined as Readiness | undefined,
    features: [] as Feature[],
    featureNotes: [] as FeatureNote[],
    releases: [] as Release[],
    applications: [] as Application[],

    blockedMembers: [] as BlockedMember[],
    moderationCases: [] as ModerationCase[],
    moderationActions: [] as ModerationAction[],
    suspendedMembers: [] as SuspendedMember[],

    notifications: [] as Notification[],
    notificationSettings: { disabledCategories: [], dailyReminderHour: 18 } as NotificationSettings,
    creditTransactions: [] as CreditTx[],
    creditCatalog: {
      packs: [],
      accountId: 'account-id',
      confirmingCount: 0,
      boostCost: 10,
    } as CreditCatalog,
  };
}

export type FakeData = ReturnType<typeof createFakeData>;
