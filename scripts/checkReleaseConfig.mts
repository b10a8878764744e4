/** Gradle and Xcode run this in the project root before a release build. */
import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {parseBuildConfig} from '../app/config/buildConfig';
import {getErrorMessage} from '../src/util/errors';

/** Mirrors react-native-dotenv: later sources win, and empty values are ignored. */
function loadReleaseEnvironment(): Record<string, string | undefined> {
  const mode = process.env.APP_ENV || 'production';
  const fileVariables = [
    '.env',
    `.env.${mode}`,
    '.env.local',
    `.env.${mode}.local`,
  ]
    .filter(existsSync)
    .map(path => parseEnv(readFileSync(path, 'utf8')));
  return Object.fromEntries(
    [...fileVariables, process.env]
      .flatMap(variables => Object.entries(variables))
      .filter(([, value]) => value),
  );
}

function assertReleaseConfig(): void {
  const {imagery, routeServerUrl} = parseBuildConfig(loadReleaseEnvironment());
  if (!imagery) {
    throw new Error(
      'A release build requires an imagery provider. Set IMAGERY_URL_TEMPLATE, IMAGERY_ATTRIBUTION and IMAGERY_MAX_ZOOM in .env (see docs/building.md).',
    );
  }
  const urls = {
    IMAGERY_URL_TEMPLATE: imagery.urlTemplate,
    ROUTE_SERVER_URL: routeServerUrl,
  };
  for (const [name, url] of Object.entries(urls)) {
    if (url && !url.startsWith('https://')) {
      throw new Error(`A release build requires an https URL in ${name}.`);
    }
  }
}

try {
  assertReleaseConfig();
} catch (error) {
  // Xcode shows lines with this prefix in its issue navigator.
  console.error(`error: ${getErrorMessage(error)}`);
  process.exitCode = 1;
}
