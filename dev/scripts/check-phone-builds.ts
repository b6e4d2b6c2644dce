import assert from 'node:assert/strict';
import { cp, mkdtemp, readdir, readFile, rm, stat, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '@kitesurf/kit/expo-cli';
import { PROJECT_ROOT } from '@kitesurf/kit/server-process';

const APP_DIRECTORY = path.join(PROJECT_ROOT, 'app');
const MAX_BYTECODE_BYTES = 6_000_000;
// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

async function findFile(directory: string, suffix: string): Promise<string> {
  const names = await readdir(directory, { recursive: true });
  const name = names.find((candidate) => candidate.endsWith(suffix));
  assert(name, `No file in ${directory} ends with ${suffix}`);
  return path.join(directory, name);
}

async function checkBundle(platform: 'ios' | 'android', outputDirectory: string): Promise<void> {
  const args = ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  await runExpo(HAS_HERMES_COMPILER ? args : [...args, '--no-bytecode'], {
    cwd: APP_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });

  const sourceMap = await readFile(await findFile(outputDirectory, '.map'), 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  assert(sources.includes('/app/src/start.tsx'), 'The source map does not list the app');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|server)\//.test(source)),
    [],
  );

  if (!HAS_HERMES_COMPILER) return;
  const { size } = await stat(await findFile(outputDirectory, '.hbc'));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  assert(size <= MAX_BYTECODE_BYTES, `The bundle exceeds ${MAX_BYTECODE_BYTES} bytes`);
}

/** Works on a copy, because prebuild rewrites the project. */
async function checkManifests(directory: string): Promise<void> {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    await cp(path.join(APP_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await symlink(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  await runExpo(['prebuild', '--no-install'], { cwd: directory });

  const manifest = await readFile(
    path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  assert.match(manifest, /ACCESS_BACKGROUND_LOCATION" tools:node="remove"/);
  assert.doesNotMatch(manifest, /FOREGROUND_SERVICE_LOCATION/);
  const infoPlist = await readFile(
    await findFile(path.join(directory, 'ios'), 'Info.plist'),
    'utf8',
  );
  assert.match(infoPlist, /NSLocationWhenInUseUsageDescription/);
  assert.doesNotMatch(infoPlist, /NSLocationAlways|<string>location<\/string>/);
  console.log('The manifests ask for foreground location only');
}

const scratchDirectory = await mkdtemp(path.join(tmpdir(), 'kitesurf-phone-'));
try {
  await checkManifests(path.join(scratchDirectory, 'project'));
  await checkBundle('ios', path.join(scratchDirectory, 'ios'));
  await checkBundle('android', path.join(scratchDirectory, 'android'));
} finally {
  await rm(scratchDirectory, { recursive: true, force: true });
}
