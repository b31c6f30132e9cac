import type { Route } from '../route';
import { accountRoutes } from './account';
import { appRoutes } from './apps';
import { assignmentRoutes } from './assignments';
import { creditRoutes } from './credits';
import { handshakeRoutes } from './handshakes';
import { notificationRoutes } from './notifications';

export const routes: Route[] = [
  ...accountRoutes,
  ...appRoutes,
  ...assignmentRoutes,
  ...creditRoutes,
  ...handshakeRoutes,
  ...notificationRoutes,
];
