import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const API_URL = 'https://api.rackmates.example';
const ANALYTICS_PACKAGE =
  /node_modules\/(@[^/]+\/)?[^/]*(analytics|amplitude|appsflyer|bugsnag|datadog|firebase|insights|mixpanel|posthog|segment|sentry)/i;

const HERMESC_DIRECTORY = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
}[`${process.platform}-${process.arch}`];
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const outputDirectory = await mkdtemp(join(tmpdir(), 'rackmates-export-'));

beforeAll(async () => {
  const options = [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  await promisify(execFile)('npx', ['expo', 'export', ...options], {
    cwd: 'mobile',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: API_URL,
    },
  });
});
afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each([
  ['ios', ['react-native-healthkit', 'react-native-watch-connectivity']],
  ['android', ['react-native-health-connect']],
])('the production bundle for %s', (platform, expectedLibraries) => {
  async function findOutput(extension: string) {
    const directory = join(outputDirectory, '_expo/static/js', platform);
    const fileName = (await readdir(directory)).find((name) => name.endsWith(extension));
    return join(directory, fileName);
  }
  const readOutput = async (extension: string) => readFile(await findOutput(extension), 'utf8');
  const listSources = async (): Promise<string[]> =>
    JSON.parse(await readOutput('.map')).sections.flatMap(({ map }) => map.sources);

  test('holds project files from mobile/ and core/ only', async () => {
    const projectSources = (await listSources()).filter(
      (path) => /^\/?\w+\/.+\.\w+$/.test(path) && !path.includes('node_modules'),
    );
    expect(new Set(projectSources.map((path) => path.match(/\w+/)[0]))).toEqual(
      new Set(['core', 'mobile']),
    );
    expect(projectSources.filter((path) => path.includes('__tests__'))).toEqual([]);
  });

  test('holds no analytics package, and only the device libraries of its platform', async () => {
    const sources = await listSources();
    expect(sources.filter((path) => ANALYTICS_PACKAGE.test(path))).toEqual([]);
    const deviceLibraries = sources.flatMap(
      (path) =>
        path.match(/react-native-(healthkit|health-connect|watch-connectivity)|tesseract/)?.[0] ??
        [],
    );
    expect(new Set(deviceLibraries)).toEqual(new Set(expectedLibraries));
  });

  // hermes-compiler has no binary for Linux on Arm.
  test.runIf(HERMESC_DIRECTORY)('compiles to Hermes bytecode', async () => {
    const bytecodePath = join(outputDirectory, `${platform}.hbc`);
    await promisify(execFile)(`node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`, [
      '-emit-binary',
      '-w',
      '-out',
      bytecodePath,
      await findOutput('.js'),
    ]);
    expect((await readFile(bytecodePath)).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('has the configured server address and no test login', async () => {
    const code = await readOutput('.js');
    expect([code.includes(API_URL), code.includes('rackmates.test')]).toEqual([true, false]);
  });
});
