export * from '../http-fake';
export * from './render-app';
export { setAppState } from './app-state';
export { startTestRuntime, type TestOptions } from './test-environment';
