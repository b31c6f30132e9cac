export { expect } from '@playwright/test';

export type { AppDriver } from './app-driver';
export { captureLoadFailure } from './capture-load-failure';
export { captureOffline } from './capture-offline';
export { captureScreen } from './capture-screen';
export { test } from './fixtures';
export * from './page-actions';
export * from './scenarios';
export type { TestMember, TestServer } from './test-server';
