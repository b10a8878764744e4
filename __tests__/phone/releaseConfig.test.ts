import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

const VALID_ENV = `
IMAGERY_URL_TEMPLATE=https://tiles.example/{z}/{y}/{x}
IMAGERY_ATTRIBUTION="© Example"
IMAGERY_MAX_ZOOM=18
`;

/** Runs the script in a temporary directory that holds only `files`. */
function runReleaseCheck(files: Record<string, string>) {
  const directory = mkdtempSync(join(tmpdir(), 'cornerpost-release-'));
  try {
    for (const [name, text] of Object.entries(files)) {
      writeFileSync(join(directory, name), text);
    }
    return spawnSync(
      process.execPath,
      [require.resolve('tsx/cli'), resolve('scripts/checkReleaseConfig.mts')],
      {cwd: directory, env: {}, encoding: 'utf8'},
    );
  } finally {
    rmSync(directory, {recursive: true});
  }
}

test('accepts an https imagery provider', () => {
  expect(runReleaseCheck({'.env': VALID_ENV}).status).toBe(0);
});

test.each([
  ['no provider', {}, 'requires an imagery provider'],
  [
    'no attribution',
    {'.env': VALID_ENV.replace('© Example', '')},
    'IMAGERY_ATTRIBUTION',
  ],
  [
    'sample imagery that overrides the provider',
    {
      '.env': VALID_ENV,
      '.env.local': 'IMAGERY_URL_TEMPLATE=http://127.0.0.1:5173/{z}/{x}/{y}',
    },
    'https URL in IMAGERY_URL_TEMPLATE',
  ],
  [
    'a plain-HTTP route server',
    {'.env': `${VALID_ENV}ROUTE_SERVER_URL=http://routes.example`},
    'https URL in ROUTE_SERVER_URL',
  ],
])('rejects %s', (_name, files, expectedMessage) => {
  expect(runReleaseCheck(files)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
