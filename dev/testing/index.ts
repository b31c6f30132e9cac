export * from '../http-fake';
export * from './render-app';
export { setAppState } from './app-state';
export { showEndOfList } from './show-end-of-list';
export { startTestRuntime, type TestOptions } from './test-environment';
