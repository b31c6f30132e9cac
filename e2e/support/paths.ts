import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const SERVER_BINARY = path.join(SERVER_DIRECTORY, 'bin/dozen-dev');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
