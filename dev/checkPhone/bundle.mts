import assert from 'node:assert/strict';
import {relative} from 'node:path';
import {getAutolinkingConfig} from './autolinking.mjs';
import {
  assertEmpty,
  memoizeResult,
  OUTPUT_DIRECTORY,
  readText,
  runCommand,
  runReactNativeCli,
} from './project.mjs';
import type {Checks, PhonePlatform} from './project.mjs';

const SHIPPED_PATH_PATTERN =
  /^(app\/|src\/|node_modules\/|(App\.tsx|app\.json|package\.json|index\.js|__prelude__)$)/;
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

/** Uses the options with which Gradle and Xcode bundle for Hermes. */
function buildReleaseBundle(platform: PhonePlatform) {
  const path = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
  ]);
  const {sources}: {sources: string[]} = JSON.parse(readText(`${path}.map`));
  return {
    path,
    sourcePaths: sources.map(source =>
      relative('.', source).replaceAll('\\', '/'),
    ),
  };
}

export function createBundleChecks(platform: PhonePlatform): Checks {
  const getBundle = memoizeResult(() => buildReleaseBundle(platform));

  function isBundled(packageName: string): boolean {
    return getBundle().sourcePaths.some(path =>
      path.startsWith(`node_modules/${packageName}/`),
    );
  }

  return {
    [`${platform} bundle: Metro builds it, with nothing from dev/ or the tests`]() {
      assertEmpty(
        getBundle().sourcePaths.filter(
          path => !SHIPPED_PATH_PATTERN.test(path),
        ),
        'Unexpected modules',
      );
    },

    [`${platform} bundle: each native library in it is autolinked`]() {
      const {project, dependencies} = getAutolinkingConfig();
      assert.ok(project[platform], `The CLI found no ${platform} project`);
      const unlinkedNames = Object.values(dependencies)
        .filter(library => !library.platforms[platform])
        .map(library => library.name);
      assertEmpty(unlinkedNames.filter(isBundled), 'Imported but not linked');
    },

    [`${platform} bundle: hermesc compiles it`]() {
      const {path} = getBundle();
      runCommand(HERMESC_PATH, [
        '-w',
        '-O',
        '-emit-binary',
        `-out=${path}.hbc`,
        path,
      ]);
    },
  };
}
