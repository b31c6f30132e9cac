import type { Invite, InviteEligibility } from '@/shared/api';

import { buildAppSummary, getTimeInHours } from './builders';
import type { FakeData } from './data';

export const FAKE_INVITE_TOKEN = 'K7QD2XRM4TNB6WZC3HVF5JYAEG';
const INVITE_LIFETIME_HOURS = 30 * 24;

export function buildInvite(appId: string, overrides?: Partial<Invite>): Invite {
  const token = overrides?.token ?? FAKE_INVITE_TOKEN;
  const url = `https://dozen.test/invite/${token}`;
  return {
    token,
    url,
    appId,
    uses: 0,
    expiresAt: getTimeInHours(INVITE_LIFETIME_HOURS),
    ...overrides,
  };
}

/** Mara's invite to Trail Log. */
export function buildReceivedInvite(
  eligibility?: Partial<InviteEligibility>,
): FakeData['receivedInvites'][number] {
  return {
    token: FAKE_INVITE_TOKEN,
    preview: {
      app: buildAppSummary({ name: 'Trail Log' }),
      ownerName: 'Mara',
      expiresAt: getTimeInHours(INVITE_LIFETIME_HOURS),
    },
    eligibility: { mismatches: [], ...eligibility },
  };
}
