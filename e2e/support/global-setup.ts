import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';

import { DEV_DIRECTORY, PREVIEW_DIRECTORY, SERVER_BINARY, SERVER_DIRECTORY } from './paths';

const runCommand = promisify(execFile);

async function exportPreview() {
  if (process.env.E2E_REUSE_PREVIEW && existsSync(PREVIEW_DIRECTORY)) return;
  await runCommand('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Builds both dev entries once per run. E2E_REUSE_PREVIEW=1 keeps the app's last export. */
export default async function buildDevEntries(): Promise<void> {
  await Promise.all([
    runCommand('go', ['build', '-o', SERVER_BINARY, './dev'], { cwd: SERVER_DIRECTORY }),
    exportPreview(),
  ]);
}
