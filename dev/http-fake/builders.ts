import { randomUUID } from 'node:crypto';

import type {
  App,
  AppOverview,
  AppSummary,
  Assignment,
  BugReport,
  DayState,
  Flag,
  Handshake,
  Member,
  MemberSummary,
  Message,
  Notification,
} from '@/shared/api';

/** The id of the member whom the fake signs in. */
export const MEMBER_ID = '00000000-0000-4000-8000-000000000001';

const HOUR_MS = 60 * 60_000;
const MEMBER_NAME = 'Sam Rivera';

/** A time in the contract's format. Negative `hours` are in the past. */
export function getTimeInHours(hours: number): string {
  return new Date(Date.now() + hours * HOUR_MS).toISOString();
}

/** An active member who has set up the profile and consented to the installed check. */
export function buildMember(overrides?: Partial<Member>): Member {
  return {
    id: MEMBER_ID,
    email: 'sam@example.com',
    displayName: MEMBER_NAME,
    testerEmail: 'sam.tests@gmail.com',
    status: 'active',
    credits: 0,
    activityScore: 0,
    rank: 1,
    completedTestCount: 0,
    endedTestCount: 0,
    timeZone: 'UTC',
    country: 'US',
    androidApiLevel: 34,
    termsAccepted: true,
    installCheckConsent: true,
    groupJoined: true,
    replacementOffersEnabled: true,
    isProfileComplete: true,
    isModerator: false,
    isExternalOnly: false,
    unreadNotificationCount: 0,
    createdAt: getTimeInHours(-240),
    ...overrides,
  };
}

export function buildMemberSummary(overrides?: Partial<MemberSummary>): MemberSummary {
  return {
    id: randomUUID(),
    displayName: 'Priya Nair',
    rank: 2,
    completedTestCount: 3,
    endedTestCount: 4,
    ...overrides,
  };
}

function buildOwnSummary(): MemberSummary {
  return buildMemberSummary({ id: MEMBER_ID, displayName: MEMBER_NAME });
}

function getOptInUrl(packageId: string): string {
  return `https://play.google.com/apps/testing/${packageId}`;
}

export function buildAppSummary(overrides?: Partial<AppSummary>): AppSummary {
  return {
    id: randomUUID(),
    name: 'Tide Notes',
    packageId: 'com.example.tide',
    status: 'recruiting',
    ...overrides,
  };
}

/** Another member's recruiting app. */
export function buildApp(overrides?: Partial<App>): App {
  const owner = overrides?.owner ?? buildMemberSummary();
  return {
    ...buildAppSummary(),
    ownerId: owner.id,
    owner,
    groupConfirmed: true,
    testerCount: 0,
    dayNumber: 0,
    isOwn: false,
    isBoosted: false,
    isAtCapacity: false,
    createdAt: getTimeInHours(-48),
    detail: { testers: [], countries: [] },
    ...overrides,
  };
}

export function buildOwnApp(overrides?: Partial<App>): App {
  const packageId = overrides?.packageId ?? 'com.example.fern';
  return buildApp({
    name: 'Fern Budget',
    packageId,
    owner: buildOwnSummary(),
    isOwn: true,
    settings: {
      round: 1,
      optInUrl: getOptInUrl(packageId),
      boostCost: 10,
      isPackageIdLocked: false,
      completedSetupSteps: [],
      requirements: { countries: [] },
    },
    ...overrides,
  });
}

export function buildAppOverview(overrides?: Partial<AppOverview>): AppOverview {
  return {
    app: buildOwnApp(),
    openAssignmentCount: 0,
    targetTesterCount: 16,
    pendingOptInCount: 0,
    flaggedCount: 0,
    activeCount: 0,
    openedTodayCount: 0,
    pendingProposalCount: 0,
    testers: [],
    replacementRequests: [],
    ...overrides,
  };
}

/** An unanswered proposal, incoming unless `isIncoming` is false. */
export function buildHandshake(overrides?: Partial<Handshake>): Handshake {
  const isIncoming = overrides?.isIncoming ?? true;
  const partner = overrides?.partner ?? buildMemberSummary();
  const partnerApp = overrides?.partnerApp ?? buildAppSummary();
  const ownApp = overrides?.ownApp ?? buildOwnApp();
  return {
    id: randomUUID(),
    fromMemberId: isIncoming ? partner.id : MEMBER_ID,
    toMemberId: isIncoming ? MEMBER_ID : partner.id,
    fromAppId: isIncoming ? partnerApp.id : ownApp.id,
    toAppId: isIncoming ? ownApp.id : partnerApp.id,
    state: 'proposed',
    isIncoming,
    partner,
    ownApp,
    partnerApp,
    expiresAt: getTimeInHours(70),
    createdAt: getTimeInHours(-2),
    ...overrides,
  };
}

/** The member's own active assignment, on day 3 with today's Session due. */
export function buildAssignment(overrides?: Partial<Assignment>): Assignment {
  const app = overrides?.app ?? buildAppSummary();
  const tester = overrides?.tester ?? buildOwnSummary();
  return {
    id: randomUUID(),
    appId: app.id,
    app,
    owner: buildMemberSummary(),
    testerId: tester.id,
    tester,
    origin: 'handshake',
    external: false,
    state: 'active',
    optedIn: true,
    optInUrl: getOptInUrl(app.packageId),
    storeUrl: `https://play.google.com/store/apps/details?id=${app.packageId}`,
    joinedAt: getTimeInHours(-50),
    dayNumber: 3,
    days: ['counted', 'counted', 'today', ...Array<DayState>(11).fill('future')],
    countedDayCount: 2,
    missedDays: 0,
    isTodayCounted: false,
    todayEndsAt: getTimeInHours(8),
    earnedCredits: 2,
    isPaused: false,
    isPenalized: false,
    leaveOutcome: 'penalty',
    createdAt: getTimeInHours(-52),
    ...overrides,
  };
}

/** An unresolved `uninstalled` flag with 21 whole hours left. */
export function buildFlag(overrides?: Partial<Flag>): Flag {
  return {
    id: randomUUID(),
    assignmentId: randomUUID(),
    reason: 'uninstalled',
    resolved: false,
    dropAt: getTimeInHours(21.5),
    createdAt: getTimeInHours(-2.5),
    ...overrides,
  };
}

/** An open bug without images, filed by the assignment's tester. */
export function buildBugReport(assignment: Assignment, overrides?: Partial<BugReport>): BugReport {
  const createdAt = overrides?.createdAt ?? getTimeInHours(-3);
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    assignmentId: assignment.id,
    appId: assignment.appId,
    app: assignment.app,
    ownerId: assignment.owner.id,
    reporter: assignment.tester,
    round: 1,
    type: 'bug',
    title: 'Crash when saving a note',
    steps: 'Write a note, then tap Save.',
    imageUrls: [],
    images: [],
    status: 'open',
    allowedStatuses: [],
    isUnread: false,
    unreadMessageCount: 0,
    day: createdAt.slice(0, 'YYYY-MM-DD'.length),
    createdAt,
    ...overrides,
  };
}

/** The other member of an assignment's thread. */
export function getCounterpart({ tester, owner }: Assignment): MemberSummary {
  return tester.id === MEMBER_ID ? owner : tester;
}

/** A message that the member received and has read, unless `isOwn` is set. */
export function buildMessage(assignment: Assignment, overrides?: Partial<Message>): Message {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    assignmentId: assignment.id,
    senderId: overrides?.isOwn ? MEMBER_ID : getCounterpart(assignment).id,
    isOwn: false,
    text: 'Which phone do you use?',
    isUnread: false,
    createdAt: getTimeInHours(0),
    ...overrides,
  };
}

/** An unread handshake offer from Mara, for Trail Log. */
export function buildNotification(overrides?: Partial<Notification>): Notification {
  return {
    id: randomUUID(),
    type: 'handshake_received',
    category: 'handshakes',
    actorName: 'Mara',
    appId: randomUUID(),
    appName: 'Trail Log',
    targetId: randomUUID(),
    deadlineAt: getTimeInHours(70),
    isRead: false,
    createdAt: getTimeInHours(-2),
    ...overrides,
  };
}
