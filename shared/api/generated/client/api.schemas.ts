/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
export interface FieldError {
  field: string;
  code: string;
}

export interface Problem {
  /** Set with `email_confirmation_required`. */
  email?: string;
  status: number;
  title: string;
  /** Stable identifier, such as `package_id_taken`. */
  code: string;
  detail?: string;
  errors?: FieldError[];
  /** Set with `handshake_exists`. */
  handshakeId?: string;
  /** Set with `package_id_taken`. */
  appId?: string;
}

export interface ServerConfig {
  groupAddress: string;
  groupUrl: string;
  supportEmail: string;
  googleSignInEnabled: boolean;
  purchasesEnabled: boolean;
}

export interface EmailCodeRequest {
  /** @maxLength 320 */
  email: string;
}

export interface EmailCodeVerification {
  /** @maxLength 320 */
  email: string;
  /**
     * Six digits. Spaces are ignored.
     * @maxLength 32
     */
  code: string;
  /**
     * Links this Google account to the member when the code is right.
     * @maxLength 8192
     */
  googleIdToken?: string;
}

export interface GoogleSignInRequest {
  /**
     * @minLength 1
     * @maxLength 8192
     */
  idToken: string;
}

export type MemberStatus = typeof MemberStatus[keyof typeof MemberStatus];


export const MemberStatus = {
  active: 'active',
  suspended: 'suspended',
} as const;

/**
 * ISO 3166-1 alpha-2.
 * @pattern ^[A-Z]{2}$
 */
export type CountryCode = string;

/**
 * The signed-in member's own view. No other member receives these addresses.
 */
export interface Member {
  id: string;
  email: string;
  /** Empty until the profile is set up. */
  displayName: string;
  testerEmail: string;
  status: MemberStatus;
  suspensionReason?: string;
  credits: number;
  activityScore: number;
  rank: number;
  completedTestCount: number;
  endedTestCount: number;
  timeZone: string;
  country?: CountryCode;
  androidApiLevel?: number;
  termsAccepted: boolean;
  installCheckConsent: boolean;
  groupJoined: boolean;
  replacementOffersEnabled: boolean;
  /** Has a display name and accepted the terms. */
  isProfileComplete: boolean;
  isModerator: boolean;
  /** Has no app, and at least one assignment, all of them external. */
  isExternalOnly: boolean;
  unreadNotificationCount: number;
  createdAt: string;
}

export interface SignInResult {
  token: string;
  member: Member;
}

export interface MemberDeletion {
  isDeleted: boolean;
}

export interface MemberUpdate {
  /**
     * Not empty.
     * @maxLength 40
     */
  displayName?: string;
  /** @maxLength 320 */
  testerEmail?: string;
  /**
     * An IANA name.
     * @maxLength 64
     */
  timeZone?: string;
  country?: CountryCode;
  /**
     * @minimum 1
     * @maximum 100
     */
  androidApiLevel?: number;
  termsAccepted?: boolean;
  installCheckConsent?: boolean;
  groupJoined?: boolean;
  replacementOffersEnabled?: boolean;
}

/**
 * What other members see beside a name.
 */
export interface MemberSummary {
  id: string;
  /** Empty for a deleted member. */
  displayName: string;
  rank: number;
  completedTestCount: number;
  /** The denominator of the completion rate. 0 means a new member. */
  endedTestCount: number;
}

export type AppStatus = typeof AppStatus[keyof typeof AppStatus];


export const AppStatus = {
  draft: 'draft',
  recruiting: 'recruiting',
  testing: 'testing',
  completed: 'completed',
  archived: 'archived',
} as const;

export type SetupStep = typeof SetupStep[keyof typeof SetupStep];


export const SetupStep = {
  release_published: 'release_published',
  opt_in_link_checked: 'opt_in_link_checked',
  countries_set: 'countries_set',
} as const;

export interface AppSummary {
  id: string;
  /** Empty when the owner deleted their account. */
  name: string;
  packageId: string;
  /** Relative to the server's address. */
  iconUrl?: string;
  status: AppStatus;
  /** Absent for a free app. */
  price?: string;
}

/**
 * Present when one app is requested, absent in Discovery.
 */
export interface AppDetail {
  /** @maxItems 20 */
  testers: MemberSummary[];
  /** Empty means every country. */
  countries: CountryCode[];
  minApiLevel?: number;
  /** The viewer's open assignment on this app. */
  assignmentId?: string;
  /** The unanswered proposal between this app and one of the viewer's. */
  handshakeId?: string;
  /** The 409 code of `POST /handshakes` that applies whichever app is offered. Never `consent_required`, which the viewer can remedy on the way. */
  offerRefusalCode?: string;
}

export interface AppRequirements {
  /**
     * Empty means every country.
     * @maxItems 250
     */
  countries: CountryCode[];
  /**
     * @minimum 1
     * @maximum 100
     */
  minApiLevel?: number;
  /**
     * Such as 2.99 USD. Absent for a free app.
     * @maxLength 20
     */
  price?: string;
  /**
     * Shown to assigned testers only.
     * @maxLength 1000
     */
  accessNotes?: string;
}

/**
 * Present for the owner, except in Discovery.
 */
export interface AppSettings {
  round: number;
  optInUrl: string;
  boostCost: number;
  boostedUntil?: string;
  isPackageIdLocked: boolean;
  completedSetupSteps: SetupStep[];
  requirements: AppRequirements;
}

/**
 * `at_risk` means that no spare tester is left if the flagged ones are dropped.
 */
export type Outlook = typeof Outlook[keyof typeof Outlook];


export const Outlook = {
  too_few_testers: 'too_few_testers',
  at_risk: 'at_risk',
  on_track: 'on_track',
  reached: 'reached',
  approved: 'approved',
  rejected: 'rejected',
} as const;

/**
 * For the owner, except in Discovery. Play Console decides.
 */
export interface EligibilityEstimate {
  outlook: Outlook;
  /** Active, flagged and completed testers whose copy is not from another store. */
  testerCount: number;
  spareTesterCount: number;
  flaggedTesterCount: number;
  eligibleAt?: string;
  /** The latest `eligibleAt` after one dropout. Absent without a spare tester. */
  eligibleAfterDropoutAt?: string;
}

export interface App {
  id: string;
  ownerId: string;
  owner: MemberSummary;
  name: string;
  packageId: string;
  /** Relative to the server's address. */
  iconUrl?: string;
  description?: string;
  groupConfirmed: boolean;
  status: AppStatus;
  testerCount: number;
  /** 0 while recruiting, then 1 to 14. */
  dayNumber: number;
  testStartAt?: string;
  isOwn: boolean;
  isBoosted: boolean;
  isAtCapacity: boolean;
  /** Absent for a free app. */
  price?: string;
  createdAt: string;
  /** For the owner. An estimate of when Google's rule is met. */
  eligibleAt?: string;
  detail?: AppDetail;
  settings?: AppSettings;
  estimate?: EligibilityEstimate;
}

export interface AppPage {
  items: App[];
  /** @nullable */
  nextCursor: string | null;
}

export interface AppRegistration {
  /** Generated by the client. A replay returns the stored app. */
  id?: string;
  /**
     * @minLength 1
     * @maxLength 50
     */
  name: string;
  packageId: string;
  /** @maxLength 1000 */
  description?: string;
  groupConfirmed: boolean;
  icon?: Blob | File;
}

export interface AppUpdate {
  /** 1 to 50 characters. */
  name?: string;
  packageId?: string;
  /** Up to 1,000 characters. Empty removes it. */
  description?: string;
  /** @maxItems 3 */
  completedSetupSteps?: SetupStep[];
}

export interface AppIconUpload {
  icon: Blob | File;
}

export interface BoostRequest {
  /** Generated by the client. A replay charges once. */
  id: string;
}

/**
 * Half-typed values are allowed. The picked icon stays on the phone.
 */
export interface DraftFields {
  /** @maxLength 2000 */
  name?: string;
  /** @maxLength 2000 */
  packageId?: string;
  /** @maxLength 10000 */
  description?: string;
  groupConfirmed?: boolean;
}

export interface DraftUpdate {
  fields: DraftFields;
  /**
     * @minimum 0
     * @maximum 3
     */
  lastStep: number;
  updatedAt: string;
}

export interface Draft {
  memberId: string;
  fields: DraftFields;
  lastStep: number;
  updatedAt: string;
  reminderSent: boolean;
}

export interface MemberProfile {
  member: MemberSummary;
  activityScore: number;
  openAssignmentCount: number;
  /** Live apps. */
  apps: App[];
  createdAt: string;
}

export type AssignmentState = typeof AssignmentState[keyof typeof AssignmentState];


export const AssignmentState = {
  pending_optin: 'pending_optin',
  active: 'active',
  flagged: 'flagged',
  dropped: 'dropped',
  completed: 'completed',
} as const;

export type AssignmentScope = typeof AssignmentScope[keyof typeof AssignmentScope];


export const AssignmentScope = {
  open: 'open',
  ended: 'ended',
} as const;

export type AssignmentOrigin = typeof AssignmentOrigin[keyof typeof AssignmentOrigin];


export const AssignmentOrigin = {
  handshake: 'handshake',
  replacement: 'replacement',
  invite: 'invite',
  new_round: 'new_round',
} as const;

export type DropReason = typeof DropReason[keyof typeof DropReason];


export const DropReason = {
  uninstalled: 'uninstalled',
  inactive: 'inactive',
  opt_in_deadline: 'opt_in_deadline',
  left: 'left',
  app_archived: 'app_archived',
  tester_suspended: 'tester_suspended',
  member_deleted: 'member_deleted',
} as const;

export type FlagReason = typeof FlagReason[keyof typeof FlagReason];


export const FlagReason = {
  uninstalled: 'uninstalled',
  inactive: 'inactive',
} as const;

/**
 * `paused` is a past day without a Session that a `session_failed` report excuses.
 */
export type DayState = typeof DayState[keyof typeof DayState];


export const DayState = {
  counted: 'counted',
  missed: 'missed',
  paused: 'paused',
  today: 'today',
  future: 'future',
} as const;

/**
 * What leaving does now. `completion` means that the commitment is met.
 */
export type LeaveOutcome = typeof LeaveOutcome[keyof typeof LeaveOutcome];


export const LeaveOutcome = {
  penalty: 'penalty',
  free: 'free',
  completion: 'completion',
} as const;

/**
 * Why a Session that arrived after the drop did not reinstate the assignment.
 */
export type ReinstatementRefusal = typeof ReinstatementRefusal[keyof typeof ReinstatementRefusal];


export const ReinstatementRefusal = {
  not_dropped_for_inactivity: 'not_dropped_for_inactivity',
  drop_not_prevented: 'drop_not_prevented',
  already_reinstated: 'already_reinstated',
  test_unavailable: 'test_unavailable',
} as const;

export interface Flag {
  id: string;
  assignmentId: string;
  reason: FlagReason;
  resolved: boolean;
  dropAt: string;
  createdAt: string;
}

/**
 * The feature for the tester's current calendar day.
 */
export interface FeatureSuggestion {
  featureId: string;
  title: string;
  isTicked: boolean;
  note?: string;
}

export interface NewerRelease {
  versionCode: number;
  notes?: string;
}

/**
 * What a completed assignment asks of its tester, or why it asks nothing more.
 */
export type FollowUp = typeof FollowUp[keyof typeof FollowUp];


export const FollowUp = {
  stay_opted_in: 'stay_opted_in',
  approved: 'approved',
  rejected: 'rejected',
  new_round_offered: 'new_round_offered',
  released: 'released',
} as const;

/**
 * For the tester, in `GET /assignments` and `GET /assignments/{id}`.
 */
export interface TesterGuidance {
  suggestion?: FeatureSuggestion;
  newerRelease?: NewerRelease;
  isOptInRecheckRequested?: boolean;
  followUp?: FollowUp;
  /** Set with the follow-up `stay_opted_in`. */
  stayOptedInUntil?: string;
}

export interface Assignment {
  id: string;
  appId: string;
  app: AppSummary;
  owner: MemberSummary;
  testerId: string;
  tester: MemberSummary;
  handshakeId?: string;
  origin: AssignmentOrigin;
  external: boolean;
  state: AssignmentState;
  optedIn: boolean;
  optInUrl: string;
  storeUrl: string;
  joinedAt?: string;
  lastSessionAt?: string;
  /** 0 before activation, then 1 to 14. */
  dayNumber: number;
  /**
     * The tester's first 14 calendar days, later the last 14.
     * @minItems 14
     * @maxItems 14
     */
  days: DayState[];
  countedDayCount: number;
  missedDays: number;
  isTodayCounted: boolean;
  /** The tester's next midnight, after which `isTodayCounted` is outdated. */
  todayEndsAt: string;
  /** From this app in this round. */
  earnedCredits: number;
  flag?: Flag;
  optInDeadlineAt?: string;
  /** When the assignment is flagged unless a Session counts first. */
  inactiveFlagAt?: string;
  pausedUntil?: string;
  /** Also true, without `pausedUntil`, while the owner is suspended. */
  isPaused: boolean;
  /** Absent while the installer is unknown. */
  isInstalledFromPlay?: boolean;
  versionCode?: number;
  /** For the tester of an open assignment. */
  accessNotes?: string;
  leaveOutcome?: LeaveOutcome;
  /** When the commitment is met. Set for the tester of an open assignment between their own 14 days and then. */
  extraDaysEndAt?: string;
  dropReason?: DropReason;
  isPenalized: boolean;
  /** What the penalty took. Set when `isPenalized`. */
  penaltyCredits?: number;
  reinstatementRefusal?: ReinstatementRefusal;
  endedAt?: string;
  createdAt: string;
  /** The viewer's unread messages in this assignment's thread. */
  unreadMessageCount?: number;
  guidance?: TesterGuidance;
}

export interface AssignmentPage {
  items: Assignment[];
  /** @nullable */
  nextCursor: string | null;
  /** On the first page of `GET /assignments?scope=ended`, the assignments of all pages that are offered a new round. */
  roundOffers?: Assignment[];
}

export interface SessionReport {
  /** Generated by the client. */
  id: string;
  assignmentId: string;
  openedAt: string;
  /** @maxLength 64 */
  timeZone: string;
  installed: boolean;
  /** @maxLength 255 */
  installerPackageName?: string;
  /** @minimum 0 */
  versionCode?: number;
}

export interface Session {
  id: string;
  assignmentId: string;
  day: string;
  installed: boolean;
  counted: boolean;
  openedAt: string;
}

export interface InstallCheckResult {
  assignmentId: string;
  installed: boolean;
}

export interface InstallCheckReport {
  checkedAt: string;
  /** @maxItems 100 */
  results: InstallCheckResult[];
}

export type CreditReason = typeof CreditReason[keyof typeof CreditReason];


export const CreditReason = {
  test_day: 'test_day',
  completion: 'completion',
  purchase: 'purchase',
  drop_penalty: 'drop_penalty',
  spend: 'spend',
  penalty_refund: 'penalty_refund',
  purchase_refund: 'purchase_refund',
} as const;

export interface CreditTx {
  id: string;
  memberId: string;
  delta: number;
  reason: CreditReason;
  appName?: string;
  createdAt: string;
}

export interface CreditTxPage {
  items: CreditTx[];
  /** @nullable */
  nextCursor: string | null;
}

export interface CreditPack {
  /** The store's product id. */
  id: string;
  credits: number;
}

export interface CreditCatalog {
  packs: CreditPack[];
  /** Passed to the store to bind a purchase to this member. */
  accountId: string;
  /** Purchases that the server is still verifying. */
  confirmingCount: number;
  boostCost: number;
  /** What a counted Session earns. */
  sessionCredits?: number;
  /** What a completed assignment earns. */
  completionCredits?: number;
}

export interface PurchaseReceipt {
  /**
     * @minLength 1
     * @maxLength 4096
     */
  receipt: string;
}

/**
 * The state `pending` waits for the payment, `confirming` for the store to answer the server.
 */
export type PurchaseState = typeof PurchaseState[keyof typeof PurchaseState];


export const PurchaseState = {
  credited: 'credited',
  pending: 'pending',
  confirming: 'confirming',
} as const;

export interface PurchaseResult {
  state: PurchaseState;
  balance: number;
  /** The amount of a credited purchase. */
  credits?: number;
}

export type HandshakeState = typeof HandshakeState[keyof typeof HandshakeState];


export const HandshakeState = {
  proposed: 'proposed',
  accepted: 'accepted',
  declined: 'declined',
  expired: 'expired',
  cancelled: 'cancelled',
} as const;

/**
 * The boxes `incoming` and `outgoing` hold unanswered proposals. Without a box, all are listed.
 */
export type HandshakeBox = typeof HandshakeBox[keyof typeof HandshakeBox];


export const HandshakeBox = {
  incoming: 'incoming',
  outgoing: 'outgoing',
  past: 'past',
} as const;

export interface Handshake {
  id: string;
  fromMemberId: string;
  toMemberId: string;
  fromAppId: string;
  toAppId: string;
  state: HandshakeState;
  isIncoming: boolean;
  partner: MemberSummary;
  ownApp: AppSummary;
  partnerApp: AppSummary;
  /** Once accepted. */
  ownAppOptInUrl?: string;
  /** Once accepted. */
  partnerAppOptInUrl?: string;
  /** The viewer's assignment on the partner's app, once accepted. */
  assignmentId?: string;
  expiresAt: string;
  createdAt: string;
}

export interface HandshakePage {
  items: Handshake[];
  /** @nullable */
  nextCursor: string | null;
  /** Unanswered incoming proposals, whichever box is listed. */
  incomingCount: number;
}

export interface HandshakeProposal {
  fromAppId: string;
  toAppId: string;
}

export interface HandshakeBatch {
  fromAppId: string;
  /**
     * @minItems 1
     * @maxItems 20
     */
  toAppIds: string[];
}

export interface HandshakeBatchItem {
  toAppId: string;
  handshakeId?: string;
  refusalCode?: string;
}

export interface HandshakeBatchResult {
  items: HandshakeBatchItem[];
}

export interface SuggestedPartners {
  /** @maxItems 20 */
  items: App[];
  /** 16 minus the app's open assignments, at least 0. */
  missingTesterCount: number;
  /** How many more proposals the member can send for this app. */
  proposalAllowance: number;
  /** The apps that the member already opens each day. */
  openAssignmentCount: number;
  /** The member's unanswered outgoing proposals. */
  pendingProposalCount: number;
}

export interface Invite {
  token: string;
  url: string;
  appId: string;
  /** The members who joined through it, once each. */
  uses: number;
  expiresAt: string;
}

export interface InvitePreview {
  app: AppSummary;
  description?: string;
  ownerName: string;
  expiresAt: string;
}

export type InviteMismatch = typeof InviteMismatch[keyof typeof InviteMismatch];


export const InviteMismatch = {
  country_mismatch: 'country_mismatch',
  android_version_mismatch: 'android_version_mismatch',
} as const;

export interface InviteEligibility {
  /** The member's open assignment on this app. */
  assignmentId?: string;
  /** The 409 code that accepting would get. Never `profile_incomplete` or `consent_required`, which the member can remedy on the way. */
  refusalCode?: string;
  /** The requirements that the member does not meet. They do not prevent joining. */
  mismatches: InviteMismatch[];
}

export type ReplacementRequestState = typeof ReplacementRequestState[keyof typeof ReplacementRequestState];


export const ReplacementRequestState = {
  open: 'open',
  filled: 'filled',
  closed: 'closed',
} as const;

/**
 * What an open request is waiting for.
 */
export type ReplacementProgress = typeof ReplacementProgress[keyof typeof ReplacementProgress];


export const ReplacementProgress = {
  asking: 'asking',
  nobody_available: 'nobody_available',
  allowance_reached: 'allowance_reached',
} as const;

export interface ReplacementRequest {
  id: string;
  appId: string;
  assignmentId: string;
  state: ReplacementRequestState;
  progress?: ReplacementProgress;
  /** Empty for a deleted member. */
  replacedTesterName: string;
  /** Pending offers. */
  askedCount: number;
  /** @maxItems 3 */
  askedNames: string[];
  acceptedByName?: string;
  nextOfferAt?: string;
  createdAt: string;
}

export interface AppOverview {
  invite?: Invite;
  app: App;
  openAssignmentCount: number;
  /** The number of open assignments to aim for, so that a dropout costs no days. */
  targetTesterCount?: number;
  pendingOptInCount: number;
  flaggedCount: number;
  activeCount: number;
  /** Active testers with a counted Session on their own current day. */
  openedTodayCount: number;
  pendingProposalCount: number;
  /**
     * Flagged ones first.
     * @maxItems 5
     */
  testers: Assignment[];
  /** Open ones, and those filled in the last 72 hours. */
  replacementRequests: ReplacementRequest[];
  reportCount?: number;
  unreadReportCount?: number;
}

export interface MessageSubmission {
  /** Generated by the client, and returned as `clientId`. */
  id: string;
  /**
     * @minLength 1
     * @maxLength 2000
     */
  text: string;
  /** A report of the same assignment. */
  reportId?: string;
}

export interface MessageReadReceipt {
  lastMessageId: string;
  /** Only the messages that refer to this report. */
  reportId?: string;
}

export interface MessageReport {
  id: string;
  title: string;
}

export interface Message {
  id: string;
  clientId: string;
  assignmentId: string;
  senderId: string;
  isOwn: boolean;
  text: string;
  report?: MessageReport;
  /** Always false for the sender. */
  isUnread: boolean;
  createdAt: string;
}

export interface MessageThread {
  app: AppSummary;
  counterpart: MemberSummary;
  /** A new message would be refused with `thread_closed`. */
  isClosed: boolean;
}

export interface MessagePage {
  thread: MessageThread;
  items: Message[];
  /** @nullable */
  nextCursor: string | null;
}

export type CaseKind = typeof CaseKind[keyof typeof CaseKind];


export const CaseKind = {
  abuse: 'abuse',
  dispute: 'dispute',
  start_failure: 'start_failure',
} as const;

export type CaseSubjectType = typeof CaseSubjectType[keyof typeof CaseSubjectType];


export const CaseSubjectType = {
  member: 'member',
  app: 'app',
  report: 'report',
  message: 'message',
} as const;

/**
 * `package_id_claim` means that the reporter owns the package id of the reported app.
 */
export type AbuseCategory = typeof AbuseCategory[keyof typeof AbuseCategory];


export const AbuseCategory = {
  spam: 'spam',
  harassment: 'harassment',
  inappropriate: 'inappropriate',
  malware: 'malware',
  fake_testing: 'fake_testing',
  package_id_claim: 'package_id_claim',
  other: 'other',
} as const;

export type ModerationActionType = typeof ModerationActionType[keyof typeof ModerationActionType];


export const ModerationActionType = {
  dismiss_case: 'dismiss_case',
  dismiss_flag: 'dismiss_flag',
  suspend: 'suspend',
  unsuspend: 'unsuspend',
  reinstate: 'reinstate',
  uphold_dispute: 'uphold_dispute',
  reject_dispute: 'reject_dispute',
  confirm_start_failure: 'confirm_start_failure',
  remove_content: 'remove_content',
  archive_app: 'archive_app',
} as const;

/**
 * @minLength 1
 * @maxLength 300
 */
export type ReasonText = string;

export interface MemberReference {
  id: string;
  /** Empty for a deleted member. */
  displayName: string;
}

export interface BlockedMember {
  id: string;
  displayName: string;
  blockedAt: string;
}

export interface BlockedMemberPage {
  items: BlockedMember[];
  /** @nullable */
  nextCursor: string | null;
}

export interface AbuseReport {
  subjectType: CaseSubjectType;
  subjectId: string;
  category: AbuseCategory;
  /** @maxLength 1000 */
  note?: string;
}

export interface CaseRequest {
  /**
     * @minLength 1
     * @maxLength 1000
     */
  note: string;
}

/**
 * Counting stops at 100.
 */
export interface ModerationQueue {
  caseCount: number;
  flagCount: number;
}

export interface ModerationAction {
  id: string;
  type: ModerationActionType;
  moderator: MemberReference;
  member: MemberReference;
  appName?: string;
  /** Absent once a member whom it may name is deleted. */
  reason?: string;
  createdAt: string;
}

export interface ModerationCase {
  id: string;
  kind: CaseKind;
  subjectType: CaseSubjectType;
  subjectId: string;
  category?: AbuseCategory;
  reporter: MemberReference;
  accused: MemberReference;
  app?: AppSummary;
  /** What the reporter wrote. */
  note: string;
  /** The subject's text when the case was opened. */
  excerpt: string;
  allowedActions: ModerationActionType[];
  decision?: ModerationAction;
  createdAt: string;
}

export interface ModerationCasePage {
  items: ModerationCase[];
  /** @nullable */
  nextCursor: string | null;
}

export interface CaseDecision {
  action: ModerationActionType;
  reason: ReasonText;
}

export interface ModerationReason {
  reason: ReasonText;
}

export interface FlagGroup {
  /** The tester's id. */
  id: string;
  tester: MemberSummary;
  assignments: Assignment[];
}

export interface FlagGroupPage {
  items: FlagGroup[];
  /** @nullable */
  nextCursor: string | null;
}

export interface Dismissal {
  /** @maxItems 100 */
  caseIds?: string[];
  /** @maxItems 100 */
  flagIds?: string[];
  reason: ReasonText;
}

export interface DismissalResult {
  dismissedCount: number;
}

export interface SuspendedMember {
  id: string;
  displayName: string;
  /** Absent if the suspension was carried over from a deleted account. */
  reason?: string;
}

export interface SuspendedMemberPage {
  items: SuspendedMember[];
  /** @nullable */
  nextCursor: string | null;
}

export interface MemberReview {
  member: MemberSummary;
  isSuspended: boolean;
  suspensionReason?: string;
  apps: AppSummary[];
  assignments: Assignment[];
  createdAt: string;
}

export interface ModerationActionPage {
  items: ModerationAction[];
  /** @nullable */
  nextCursor: string | null;
}

/**
 * The comment beside a value names what `targetId` identifies.
 */
export type NotificationType = typeof NotificationType[keyof typeof NotificationType];


export const NotificationType = {
  handshake_received: 'handshake_received',
  handshake_accepted: 'handshake_accepted',
  handshake_declined: 'handshake_declined',
  handshake_expired: 'handshake_expired',
  app_registered: 'app_registered',
  tester_joined: 'tester_joined',
  test_started: 'test_started',
  test_completed: 'test_completed',
  estimate_reached: 'estimate_reached',
  assignment_completed: 'assignment_completed',
  opt_in_reminder: 'opt_in_reminder',
  assignment_flagged: 'assignment_flagged',
  tester_flagged: 'tester_flagged',
  tester_recovered: 'tester_recovered',
  assignment_dropped: 'assignment_dropped',
  assignment_ended: 'assignment_ended',
  tester_dropped: 'tester_dropped',
  assignment_reinstated: 'assignment_reinstated',
  reinstatement_refused: 'reinstatement_refused',
  tester_count_low: 'tester_count_low',
  installer_not_play: 'installer_not_play',
  tester_installer_not_play: 'tester_installer_not_play',
  opt_in_recheck: 'opt_in_recheck',
  stay_opted_in: 'stay_opted_in',
  app_approved: 'app_approved',
  new_round_offered: 'new_round_offered',
  replacement_offered: 'replacement_offered',
  replacement_requested: 'replacement_requested',
  replacement_filled: 'replacement_filled',
  report_received: 'report_received',
  report_fixed: 'report_fixed',
  report_verified: 'report_verified',
  report_reopened: 'report_reopened',
  retest_requested: 'retest_requested',
  track_misconfigured: 'track_misconfigured',
  message_received: 'message_received',
  dispute_decided: 'dispute_decided',
  start_failure_confirmed: 'start_failure_confirmed',
  content_removed: 'content_removed',
  name_removed: 'name_removed',
  app_content_removed: 'app_content_removed',
  report_removed: 'report_removed',
  message_removed: 'message_removed',
  app_archived_by_moderator: 'app_archived_by_moderator',
  draft_reminder: 'draft_reminder',
  purchase_credited: 'purchase_credited',
  purchase_refunded: 'purchase_refunded',
  moderation_case_opened: 'moderation_case_opened',
} as const;

export type NotificationCategory = typeof NotificationCategory[keyof typeof NotificationCategory];


export const NotificationCategory = {
  handshakes: 'handshakes',
  daily_reminder: 'daily_reminder',
  deadlines: 'deadlines',
  reports: 'reports',
  offers: 'offers',
  drafts: 'drafts',
  moderation: 'moderation',
} as const;

export interface Notification {
  id: string;
  type: NotificationType;
  category: NotificationCategory;
  actorName?: string;
  appId?: string;
  appName?: string;
  targetId?: string;
  deadlineAt?: string;
  /** Credits, or a tester count. */
  amount?: number;
  isRead: boolean;
  createdAt: string;
}

export interface NotificationPage {
  items: Notification[];
  /** @nullable */
  nextCursor: string | null;
}

export interface NotificationSelection {
  /** @maxItems 100 */
  ids?: string[];
}

export interface NotificationDelivery {
  items: Notification[];
}

export interface NotificationSettings {
  /** @maxItems 7 */
  disabledCategories: NotificationCategory[];
  /**
     * @minimum 0
     * @maximum 23
     */
  dailyReminderHour: number;
}

export interface DeviceRegistration {
  /**
     * @minLength 1
     * @maxLength 256
     */
  token: string;
}

/**
 * The data to refetch. `resync` means all of it.
 */
export type LiveTopic = typeof LiveTopic[keyof typeof LiveTopic];


export const LiveTopic = {
  resync: 'resync',
  me: 'me',
  apps: 'apps',
  handshakes: 'handshakes',
  assignments: 'assignments',
  offers: 'offers',
  credits: 'credits',
  notifications: 'notifications',
  reports: 'reports',
  messages: 'messages',
  moderation: 'moderation',
} as const;

/**
 * A message of the WebSocket at `/live`.
 */
export interface LiveEvent {
  topic: LiveTopic;
}

export interface AppOverviewPage {
  items: AppOverview[];
  /** @nullable */
  nextCursor: string | null;
}

export type Outcome = typeof Outcome[keyof typeof Outcome];


export const Outcome = {
  approved: 'approved',
  rejected: 'rejected',
} as const;

export interface OutcomeUpdate {
  outcome: Outcome;
}

export type ReadinessCheckKind = typeof ReadinessCheckKind[keyof typeof ReadinessCheckKind];


export const ReadinessCheckKind = {
  testers: 'testers',
  engagement: 'engagement',
  features: 'features',
  feedback: 'feedback',
  updates: 'updates',
  fixes: 'fixes',
} as const;

/**
 * `pending` needs time, and `gap` needs the owner.
 */
export type ReadinessCheckStatus = typeof ReadinessCheckStatus[keyof typeof ReadinessCheckStatus];


export const ReadinessCheckStatus = {
  met: 'met',
  pending: 'pending',
  gap: 'gap',
} as const;

export type ReadinessGap = typeof ReadinessGap[keyof typeof ReadinessGap];


export const ReadinessGap = {
  console_count_low: 'console_count_low',
  installer_not_play: 'installer_not_play',
  too_few_testers: 'too_few_testers',
  no_spare_testers: 'no_spare_testers',
  low_engagement: 'low_engagement',
  no_test_plan: 'no_test_plan',
  untried_features: 'untried_features',
  little_feedback: 'little_feedback',
  fix_not_delivered: 'fix_not_delivered',
  update_due: 'update_due',
  open_reports: 'open_reports',
  unverified_fixes: 'unverified_fixes',
} as const;

export interface ReadinessCheck {
  kind: ReadinessCheckKind;
  status: ReadinessCheckStatus;
  gap?: ReadinessGap;
}

export interface ReadinessFacts {
  /** Joined at least 14 days ago. */
  fullTermTesterCount: number;
  /** More counted than missed days. */
  engagedTesterCount: number;
  nonPlayTesterCount: number;
  featureCount: number;
  untriedFeatures: string[];
  /** Bugs and feedback that were not found invalid. */
  reportCount: number;
  /** Including those of earlier rounds. */
  openReportCount: number;
  noteCount: number;
  updateCount: number;
  /** Verified or in a version that a tester has. */
  fixCount: number;
  verifiedFixCount: number;
  latestVersionCode?: number;
  /** The version of a fix that no tester has after 48 hours. */
  undeliveredVersionCode?: number;
}

export interface TesterEngagement {
  assignmentId: string;
  displayName: string;
  days: DayState[];
  /** Of `days`. */
  countedDayCount: number;
}

export interface ConsoleCount {
  testerCount: number;
  /** The app's `testerCount` at `recordedAt`. */
  ownTesterCount: number;
  recordedAt: string;
}

export interface Readiness {
  app: AppSummary;
  round: number;
  dayNumber: number;
  estimate: EligibilityEstimate;
  checks: ReadinessCheck[];
  facts: ReadinessFacts;
  /** The testers of `estimate.testerCount`, in the order that they joined. */
  testers: TesterEngagement[];
  consoleCount?: ConsoleCount;
  outcome?: Outcome;
  outcomeAt?: string;
  /** The round began before Google answered the previous one. A rejection then only moves the estimate, and an approval becomes `outcome`. */
  isPreviousOutcomePending?: boolean;
}

export interface ConsoleCountUpdate {
  /**
     * @minimum 0
     * @maximum 99999
     */
  testerCount: number;
}

export interface Feature {
  id: string;
  title: string;
  /** The testers who ticked it in this round. */
  testerCount: number;
}

export interface TestPlan {
  /** @maxItems 20 */
  features: Feature[];
}

export interface FeatureUpdate {
  /** @maxLength 80 */
  title: string;
}

export interface FeatureTickUpdate {
  /** @maxLength 500 */
  note?: string;
}

export interface FeatureNote {
  id: string;
  featureTitle: string;
  testerName: string;
  text: string;
  createdAt: string;
}

export interface FeatureNotePage {
  items: FeatureNote[];
  /** @nullable */
  nextCursor: string | null;
}

export interface Release {
  versionCode: number;
  notes?: string;
  /** Newer than every version seen before it. */
  isUpdate: boolean;
  /** Current testers who last opened this version. */
  testerCount: number;
  fixCount: number;
  firstSeenAt: string;
}

export interface ReleasePage {
  items: Release[];
  /** @nullable */
  nextCursor: string | null;
}

export interface ReleaseUpdate {
  /**
     * Empty removes them.
     * @maxLength 500
     */
  notes: string;
}

export type ApplicationQuestion = typeof ApplicationQuestion[keyof typeof ApplicationQuestion];


export const ApplicationQuestion = {
  recruitment: 'recruitment',
  recruitment_ease: 'recruitment_ease',
  engagement: 'engagement',
  feedback: 'feedback',
  audience: 'audience',
  value: 'value',
  expected_installs: 'expected_installs',
  changes: 'changes',
  readiness: 'readiness',
  differences: 'differences',
} as const;

/**
 * A fact that the answer needs and that is not recorded.
 */
export type ApplicationGap = typeof ApplicationGap[keyof typeof ApplicationGap];


export const ApplicationGap = {
  no_testers: 'no_testers',
  test_not_started: 'test_not_started',
  too_few_full_term_testers: 'too_few_full_term_testers',
  no_features_tried: 'no_features_tried',
  no_feedback: 'no_feedback',
  no_updates: 'no_updates',
  no_fixes: 'no_fixes',
  owner_knowledge: 'owner_knowledge',
} as const;

export interface ApplicationDraft {
  question: ApplicationQuestion;
  /**
     * From recorded facts only. Absent when there is none.
     * @maxLength 300
     */
  text?: string;
  gaps: ApplicationGap[];
  /**
     * The owner's own text.
     * @maxLength 300
     */
  answer?: string;
}

export interface Application {
  round: number;
  currentRound: number;
  /** The round has an outcome or has ended, so its drafts no longer change. */
  isSnapshot: boolean;
  drafts: ApplicationDraft[];
  summary: string;
}

export interface ApplicationAnswerUpdate {
  /**
     * Empty removes it.
     * @maxLength 300
     */
  answer: string;
}

export interface ReplacementRequestPage {
  items: ReplacementRequest[];
  /** @nullable */
  nextCursor: string | null;
}

export interface ReplacementOffer {
  id: string;
  appId: string;
  app: AppSummary;
  owner: MemberSummary;
  testerCount: number;
  createdAt: string;
}

export interface ReplacementOfferPage {
  items: ReplacementOffer[];
  /** @nullable */
  nextCursor: string | null;
}

export type BugReportType = typeof BugReportType[keyof typeof BugReportType];


export const BugReportType = {
  bug: 'bug',
  session_failed: 'session_failed',
  feedback: 'feedback',
} as const;

export type BugReportStatus = typeof BugReportStatus[keyof typeof BugReportStatus];


export const BugReportStatus = {
  open: 'open',
  fixed: 'fixed',
  verified: 'verified',
  closed: 'closed',
} as const;

/**
 * `upheld` means that a moderator found the report invalid.
 */
export type DisputeState = typeof DisputeState[keyof typeof DisputeState];


export const DisputeState = {
  pending: 'pending',
  upheld: 'upheld',
  rejected: 'rejected',
} as const;

export interface BugReportSubmission {
  /** Generated by the client, and returned as `clientId`. */
  id: string;
  assignmentId: string;
  type: BugReportType;
  /**
     * @minLength 1
     * @maxLength 80
     */
  title: string;
  /** @maxLength 2000 */
  steps: string;
  /** When it was written. Limited to the time from the assignment's creation to now. */
  createdAt: string;
  /**
     * Decides the report's day. The default is the member's time zone.
     * @maxLength 64
     */
  timeZone?: string;
  /** @maxLength 100 */
  deviceModel?: string;
  /** @maxLength 40 */
  androidVersion?: string;
  /** @minimum 0 */
  versionCode?: number;
  /** @maxItems 3 */
  images?: (Blob | File)[];
}

export interface BugReportStatusChange {
  status: BugReportStatus;
  /**
     * Required with `fixed`.
     * @minimum 1
     * @maximum 2100000000
     */
  fixedVersionCode?: number;
  /**
     * With `fixed`, what changed.
     * @maxLength 200
     */
  fixNote?: string;
}

export interface BugReportImage {
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
}

/**
 * Present while the status is `fixed` or `verified`, except for a reporter who blocked the owner or is blocked by them.
 */
export interface BugReportFix {
  versionCode: number;
  note?: string;
  fixedAt: string;
  /** A Session of the reporter had this version code or a later one. */
  isInstalledByReporter: boolean;
}

export interface BugReport {
  id: string;
  clientId: string;
  assignmentId: string;
  appId: string;
  app: AppSummary;
  ownerId: string;
  reporter: MemberSummary;
  round: number;
  type: BugReportType;
  title: string;
  steps: string;
  /**
     * Relative to the server's address. They need the Bearer header.
     * @maxItems 3
     */
  imageUrls: string[];
  /** @maxItems 3 */
  images: BugReportImage[];
  deviceModel?: string;
  androidVersion?: string;
  versionCode?: number;
  status: BugReportStatus;
  /** The statuses that the viewer can set. */
  allowedStatuses: BugReportStatus[];
  fix?: BugReportFix;
  reopenedAt?: string;
  disputeState?: DisputeState;
  /** For the owner, until it is read, and again after the reporter reopens it. */
  isUnread: boolean;
  /** The viewer's unread messages that refer to this report. */
  unreadMessageCount: number;
  day: string;
  createdAt: string;
}

export interface BugReportPage {
  items: BugReport[];
  /** @nullable */
  nextCursor: string | null;
}

/**
 * The request was refused or failed.
 */
export type ProblemResponse = Problem;

export type CursorParameter = string;

export type LimitParameter = number;

/**
 * When the tester made the change, which decides its day. The default is now. A time in the future counts as now.
 */
export type TickChangedAtParameter = string;

/**
 * The default is the current round.
 */
export type RoundParameter = number;

export type ListAppsParams = {
  needsTesters?: boolean;
  /** @maxLength 200 */
  query?: string;
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListAssignmentsParams = {
  scope?: AssignmentScope;
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListAppAssignmentsParams = {
  scope?: AssignmentScope;
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListCreditTransactionsParams = {
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListHandshakesParams = {
  box?: HandshakeBox;
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListMessagesParams = {
  /** Only the messages that refer to this report. */
  reportId?: string;
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListBlockedMembersParams = {
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListModerationCasesParams = {
  kind?: CaseKind;
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListFlagGroupsParams = {
  reason?: FlagReason;
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListAutomaticDropsParams = {
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListSuspendedMembersParams = {
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListModerationActionsParams = {
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListNotificationsParams = {
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListOwnAppsParams = {
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListFeatureNotesParams = {
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListReleasesParams = {
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type GetApplicationParams = {
  /**
   * The default is the current round.
   * @minimum 1
   * @maximum 10000
   */
  round?: RoundParameter;
};

export type TickFeatureParams = {
  /** When the tester made the change, which decides its day. The default is now. A time in the future counts as now. */
  changedAt?: TickChangedAtParameter;
};

export type UntickFeatureParams = {
  /** When the tester made the change, which decides its day. The default is now. A time in the future counts as now. */
  changedAt?: TickChangedAtParameter;
};

export type ListReplacementOffersParams = {
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListReplacementRequestsParams = {
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type ListOwnBugReportsParams = {
  assignmentId?: string;
  status?: BugReportStatus;
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

export type GetBugReportImageParams = {
  thumbnail?: boolean;
};

export type ListAppBugReportsParams = {
  type?: BugReportType;
  status?: BugReportStatus;
  unreadOnly?: boolean;
  /** @maxLength 512 */
  cursor?: CursorParameter;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: LimitParameter;
};

