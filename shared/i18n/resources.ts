import admin from './en/admin.json';
import auth from './en/auth.json';
import common from './en/common.json';
import credits from './en/credits.json';
import discovery from './en/discovery.json';
import handshakes from './en/handshakes.json';
import invites from './en/invites.json';
import messages from './en/messages.json';
import myApp from './en/my-app.json';
import notifications from './en/notifications.json';
import profile from './en/profile.json';
import readiness from './en/readiness.json';
import registration from './en/registration.json';
import reports from './en/reports.json';
import safety from './en/safety.json';
import testing from './en/testing.json';
import accountProblems from './en/problems/account.json';
import appsProblems from './en/problems/apps.json';
import assignmentsProblems from './en/problems/assignments.json';
import creditsProblems from './en/problems/credits.json';
import generalProblems from './en/problems/general.json';
import handshakesProblems from './en/problems/handshakes.json';
import invitesProblems from './en/problems/invites.json';
import moderationProblems from './en/problems/moderation.json';
import readinessProblems from './en/problems/readiness.json';
import replacementsProblems from './en/problems/replacements.json';
import reportsProblems from './en/problems/reports.json';

/**
 * A key is a problem code (`handshake_expired`), a field error (`packageId.invalid`), or the
 * default for a field error code (`field.too_long`).
 */
const problems = {
  ...accountProblems,
  ...appsProblems,
  ...assignmentsProblems,
  ...creditsProblems,
  ...generalProblems,
  ...handshakesProblems,
  ...invitesProblems,
  ...moderationProblems,
  ...readinessProblems,
  ...replacementsProblems,
  ...reportsProblems,
};

/** One namespace per feature, plus `common` and `problems`. */
export const englishResources = {
  admin,
  auth,
  common,
  credits,
  discovery,
  handshakes,
  invites,
  messages,
  'my-app': myApp,
  notifications,
  problems,
  profile,
  readiness,
  registration,
  reports,
  safety,
  testing,
};
