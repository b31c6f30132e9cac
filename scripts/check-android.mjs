// Checks the production entry as far as is possible without the Android SDK. It never runs Gradle.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const MAX_BYTECODE_BYTES = 7_000_000;
const API_HOST = 'dozen.example.com';
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'modules'];

/** docs/release.md says what needs each of these. */
const ALLOWED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];

function runTool(commandLine, workingDirectory = ROOT_DIRECTORY) {
  return execFileSync('npx', commandLine, {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `https://${API_HOST}`,
    },
  });
}

function checkBundle(outputDirectory) {
  runTool([
    'expo',
    'export',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata.android.bundle);

  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(sources.includes('/root.tsx'), 'The source map does not list /root.tsx.');
  const devSources = sources.filter((source) => /^\/(dev|e2e)\/|\.test\.tsx?$/.test(source));
  assert.deepEqual(devSources, [], `The bundle holds development code: ${devSources}`);

  const { size } = fs.statSync(bundlePath);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `The bytecode has ${size} bytes, above ${MAX_BYTECODE_BYTES}.`,
  );
  console.log(`Bundle: ${(size / 1e6).toFixed(2)} MB of bytecode, nothing from dev/.`);
}

function runAutolinking(command) {
  return JSON.parse(
    runTool(['expo-modules-autolinking', command, '--platform', 'android', '--json']),
  );
}

/** Autolinking succeeds even when the class that a module names does not exist. */
function checkInstalledCheckModule(expoModules) {
  const project = expoModules.find(({ packageName }) => packageName === 'installed-check')
    ?.projects[0];
  assert(project, 'Autolinking does not find modules/installed-check.');
  const className = project.modules[0].classifier;
  const classPath = path.join(
    project.sourceDir,
    'src/main/java',
    `${className.replaceAll('.', '/')}.kt`,
  );
  assert(fs.existsSync(classPath), `${className} is not at ${classPath}.`);
  console.log(`Autolinking: ${className}.`);
}

/** Runs in a copy, because prebuild writes android/ and edits package.json. */
function generateManifest(projectDirectory) {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runTool(['expo', 'prebuild', '--platform', 'android', '--no-install'], projectDirectory);
  return readManifest(path.join(projectDirectory, 'android/app'));
}

function readManifest(gradleProjectDirectory) {
  const manifestPath = path.join(gradleProjectDirectory, 'src/main/AndroidManifest.xml');
  return fs.existsSync(manifestPath) ? fs.readFileSync(manifestPath, 'utf8') : '';
}

/** Applies the app's `tools:node="remove"` to the libraries' manifests, as Gradle's merger does. */
function checkPermissions(manifests) {
  const requested = new Set();
  const removed = new Set();
  for (const [element] of manifests.join('').matchAll(/<uses-permission\b[^>]*>/g)) {
    const name = element.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
    (element.includes('tools:node="remove"') ? removed : requested).add(name);
  }
  const permissions = [...requested].filter((name) => !removed.has(name)).sort();
  assert.deepEqual(permissions, ALLOWED_PERMISSIONS);
  console.log(`Permissions: ${permissions.join(', ')}.`);
}

function checkAppLinks(manifest) {
  const intentFilter = manifest.match(
    /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s,
  );
  assert.match(intentFilter?.[0] ?? '', new RegExp(`host="${API_HOST}".*pathPrefix="/invite/"`));
  console.log('App Links: /invite/.');
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dozen-android-'));
try {
  const expoModules = runAutolinking('resolve').modules;
  checkInstalledCheckModule(expoModules);

  const libraryDirectories = [
    ...expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(runAutolinking('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  const appManifest = generateManifest(path.join(temporaryDirectory, 'project'));
  checkPermissions([appManifest, ...libraryDirectories.map(readManifest)]);
  checkAppLinks(appManifest);

  checkBundle(path.join(temporaryDirectory, 'export'));
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
