export * from './builders';
export type { FakeData } from './data';
export * from './http-fake';
export * from './invite-builders';
export * from './moderation-builders';
export * from './readiness-builders';
export { ProblemError } from './route';
