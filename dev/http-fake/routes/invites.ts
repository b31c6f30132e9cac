import type { Assignment, Invite, InviteEligibility, InvitePreview } from '@/shared/api';

import { buildAppSummary, buildAssignment, getTimeInHours } from '../builders';
import type { FakeData } from '../data';
import { defineRoute, ProblemError } from '../route';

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

function findReceivedInvite(data: FakeData, token: string | undefined) {
  const invite = data.receivedInvites.find((candidate) => candidate.token === token);
  if (!invite) throw new ProblemError(404, 'not_found');
  return invite;
}

function findOverview(data: FakeData, appId: string | undefined) {
  const overview = data.overviews.find(({ app }) => app.id === appId);
  if (!overview) throw new ProblemError(404, 'not_found');
  return overview;
}

export const inviteRoutes = [
  defineRoute<Invite>('POST /apps/{id}/invites', ({ data, params }) => {
    const overview = findOverview(data, params.id);
    overview.invite = buildInvite(overview.app.id);
    return overview.invite;
  }),
  defineRoute<void>('DELETE /apps/{id}/invites', ({ data, params }) => {
    findOverview(data, params.id).invite = undefined;
  }),
  defineRoute<InvitePreview>(
    'GET /invites/{token}',
    ({ data, params }) => findReceivedInvite(data, params.token).preview,
  ),
  defineRoute<InviteEligibility>(
    'GET /invites/{token}/eligibility',
    ({ data, params }) => findReceivedInvite(data, params.token).eligibility,
  ),
  defineRoute<Assignment>('POST /invites/{token}/accept', ({ data, params }) => {
    const { app } = findReceivedInvite(data, params.token).preview;
    const assignment = buildAssignment({
      app,
      external: true,
      state: 'pending_optin',
      optedIn: false,
    });
    data.assignments.push(assignment);
    return assignment;
  }),
];
