import type { Assignment, Invite, InviteEligibility, InvitePreview } from '@/shared/api';

import { buildAssignment } from '../builders';
import type { FakeData } from '../data';
import { buildInvite } from '../invite-builders';
import { defineRoute, requireItem } from '../route';

function findReceivedInvite(data: FakeData, token: string | undefined) {
  return requireItem(data.receivedInvites.find((invite) => invite.token === token));
}

function findOverview(data: FakeData, appId: string | undefined) {
  return requireItem(data.overviews.find(({ app }) => app.id === appId));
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
