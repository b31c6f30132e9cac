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

export interface MemberUpdate {
  /** 1 to 40 characters. */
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

/**
 * The request was refused or failed.
 */
export type ProblemResponse = Problem;

export type CursorParameter = string;

export type LimitParameter = number;

