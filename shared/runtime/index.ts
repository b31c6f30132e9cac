export * from './account-queries';
export type { AuthSession } from './auth';
export * from './auth-hooks';
export * from './background-work';
export { createRuntime, type Runtime } from './runtime';
export * from './runtime-provider';
export * from './state-hooks';
