import type { Route } from '../route';
import { accountRoutes } from './account';
import { appRoutes } from './apps';
import { assignmentRoutes } from './assignments';
import { creditRoutes } from './credits';
import { handshakeRoutes } from './handshakes';
import { inviteRoutes } from './invites';
import { messageRoutes } from './messages';
import { moderationRoutes } from './moderation';
import { notificationRoutes } from './notifications';
import { readinessRoutes } from './readiness';
import { reportRoutes } from './reports';

export const routes: Route[] = [
  ...accountRoutes,
  ...appRoutes,
  ...assignmentRoutes,
  ...creditRoutes,
  ...handshakeRoutes,
  ...inviteRoutes,
  ...messageRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...readinessRoutes,
  ...reportRoutes,
];
