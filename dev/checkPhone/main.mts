/**
 * Checks the phone projects as far as is possible without an SDK.
 * Usage: npm run check:phone [-- <part of a check's name>]
 */
import {mkdirSync, rmSync} from 'node:fs';
import {getErrorMessage} from '../../src/util/errors';
import {androidChecks} from './android.mjs';
import {createBundleChecks} from './bundle.mjs';
import {iosChecks} from './ios.mjs';
import {nativeModuleChecks} from './nativeModules.mjs';
import {OUTPUT_DIRECTORY} from './project.mjs';
import {releaseChecks} from './release.mjs';

const nameFilter = process.argv[2] ?? '';
const checks = Object.entries({
  ...androidChecks,
  ...iosChecks,
  ...releaseChecks,
  ...nativeModuleChecks,
  ...createBundleChecks('android'),
  ...createBundleChecks('ios'),
}).filter(([name]) => name.includes(nameFilter));

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

let failureCount = 0;
for (const [name, runCheck] of checks) {
  try {
    runCheck();
    console.log(`ok    ${name}`);
  } catch (error) {
    failureCount++;
    console.log(`FAIL  ${name}\n${getErrorMessage(error)}\n`);
  }
}
console.log(`${checks.length - failureCount} passed, ${failureCount} failed`);
process.exitCode = failureCount > 0 || checks.length === 0 ? 1 : 0;
