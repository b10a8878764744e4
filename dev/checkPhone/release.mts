import {
  assertEmpty,
  assertFileContains,
  listFiles,
  packageJson,
  readText,
} from './project.mjs';
import type {Checks} from './project.mjs';
import {XCODE_PROJECT_PATH} from './xcodeProject.mjs';

const APPLICATION_ID = 'app.cornerpost';
const GRADLE_PATH = 'android/app/build.gradle';
const RELEASE_SCRIPT_PATH = 'scripts/checkReleaseConfig.mts';
const TEMPLATE_NAME_PATTERN = /hello ?(world|app)|org\.reactjs/i;

export const releaseChecks: Checks = {
  'both projects: the application ID and version agree with package.json'() {
    assertFileContains(GRADLE_PATH, `applicationId "${APPLICATION_ID}"`);
    assertFileContains(GRADLE_PATH, `versionName "${packageJson.version}"`);
    assertFileContains(
      XCODE_PROJECT_PATH,
      `PRODUCT_BUNDLE_IDENTIFIER = ${APPLICATION_ID};`,
    );
    assertFileContains(
      XCODE_PROJECT_PATH,
      `MARKETING_VERSION = ${packageJson.version};`,
    );
  },

  'both projects: the root component is the one that index.js registers'() {
    const {name} = JSON.parse(readText('app.json'));
    assertFileContains(
      'android/app/src/main/java/app/cornerpost/MainActivity.kt',
      `getMainComponentName(): String = "${name}"`,
    );
    assertFileContains(
      'ios/Cornerpost/AppDelegate.swift',
      `withModuleName: "${name}"`,
    );
  },

  'both projects: the native ONNX Runtime is pinned to the npm version'() {
    const version = packageJson.dependencies['onnxruntime-react-native'];
    assertFileContains(
      'node_modules/onnxruntime-react-native/android/build.gradle',
      `onnxruntime-android:${version}@aar`,
    );
    assertFileContains('ios/Podfile', `pod 'onnxruntime-c', '${version}'`);
  },

  'both projects: a release build validates its configuration'() {
    assertFileContains(GRADLE_PATH, RELEASE_SCRIPT_PATH);
    assertFileContains(XCODE_PROJECT_PATH, RELEASE_SCRIPT_PATH);
  },

  "both projects: no file has the React Native template's name"() {
    const paths = [
      GRADLE_PATH,
      'android/settings.gradle',
      'ios/Podfile',
      ...[
        'android/app/src',
        'ios/Cornerpost',
        'ios/Cornerpost.xcodeproj',
      ].flatMap(directory => listFiles(directory)),
    ];
    assertEmpty(
      paths.filter(path => TEMPLATE_NAME_PATTERN.test(path + readText(path))),
      `Files that match ${TEMPLATE_NAME_PATTERN}`,
    );
  },
};
