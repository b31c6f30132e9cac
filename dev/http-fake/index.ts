export * from './builders';
export type { FakeData } from './data';
export * from './http-fake';
export * from './readiness-builders';
export { ProblemError } from './route';
export { buildInvite, buildReceivedInvite, FAKE_INVITE_TOKEN } from './routes/invites';
