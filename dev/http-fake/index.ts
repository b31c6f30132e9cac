export * from './builders';
export type { FakeData } from './data';
export * from './http-fake';
export { ProblemError } from './route';
