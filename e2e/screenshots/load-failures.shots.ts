import { randomUUID } from 'node:crypto';

import { captureLoadFailure, test } from '../support';
import { signUpModerator } from '../support/moderation';

/** The request for this id never reaches the server, so nothing has to exist under it. */
const id = randomUUID();

/** Each scene is its name, its route and a pattern for the API path that stays unanswered and then fails. */
const SCENES_BY_AREA = {
  entry: [
    ['auth-account', '/', '/me'],
    ['invite', '/invite/TOKEN', '/invites/TOKEN(/eligibility)?'],
  ],
  discovery: [
    ['discovery', '/', '/apps'],
    ['app-detail', `/apps/${id}`, `/apps/${id}`],
    ['member', `/members/${id}`, `/members/${id}`],
    ['edit-app', `/my-apps/${id}/edit`, `/apps/${id}`],
  ],
  handshakes: [
    ['handshakes', '/handshakes', '/handshakes'],
    ['handshake', `/handshakes/${id}`, `/handshakes/${id}`],
    ['offer', `/apps/${id}/offer`, `/apps/${id}`],
    ['partners', `/my-apps/${id}/partners`, `/apps/${id}/suggested-partners`],
  ],
  profile: [
    ['credits', '/credits', '/credits/transactions'],
    ['inbox', '/inbox', '/notifications'],
    ['notification-settings', '/settings/notifications', '/notification-settings'],
    ['safety-blocked', '/settings/blocked', '/blocks'],
  ],
  admin: [
    ['admin-cases', '/admin', '/admin/cases'],
    ['admin-case', `/admin/cases/${id}`, `/admin/cases/${id}`],
    ['admin-member', `/admin/members/${id}`, `/admin/members/${id}`],
    ['admin-suspended', '/admin/suspended', '/admin/suspensions'],
    ['admin-audit-log', '/admin/audit-log', '/admin/actions'],
  ],
} as const;

for (const [area, scenes] of Object.entries(SCENES_BY_AREA)) {
  test(`loading and error states: ${area}`, async ({ server, openApp }) => {
    const app = await openApp(await signUpModerator(server));
    for (const [name, route, apiPath] of scenes) {
      const urlPattern = new RegExp(`^${server.url}${apiPath}(\\?|$)`);
      await captureLoadFailure(app, { name, route, urlPattern });
    }
  });
}
