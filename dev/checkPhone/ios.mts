import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {dirname} from 'node:path';
import {parse as parsePlist} from 'plist';
import {
  assertEmpty,
  assertSubset,
  findCaptures,
  listFiles,
  listModelFileNames,
  MODEL_DIRECTORY,
  readText,
} from './project.mjs';
import type {Checks} from './project.mjs';
import {listBuildPhasePaths} from './xcodeProject.mjs';
import {readXml} from './xml.mjs';

const APP_DIRECTORY = 'ios/Cornerpost';
const STRINGS_PATHS = ['en', 'zh-Hans'].map(
  language => `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`,
);
const REQUIRED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

function readInfoPlist() {
  return parsePlist(readText(`${APP_DIRECTORY}/Info.plist`)) as Record<
    string,
    unknown
  >;
}

function listCatalogImagePaths(): string[] {
  return listFiles(APP_DIRECTORY, /Contents\.json$/).flatMap(path => {
    const {images = []}: {images?: {filename: string}[]} = JSON.parse(
      readText(path),
    );
    return images.map(image => `${dirname(path)}/${image.filename}`);
  });
}

export const iosChecks: Checks = {
  'ios project: XML files are well-formed'() {
    [APP_DIRECTORY, `${APP_DIRECTORY}.xcodeproj`]
      .flatMap(directory =>
        listFiles(directory, /\.(plist|storyboard|svg|xcprivacy|xcscheme)$/),
      )
      .forEach(path => readXml(path));
  },

  'ios project: the target compiles exactly the source files on disk'() {
    assert.deepEqual(
      listBuildPhasePaths('Sources').sort(),
      listFiles(APP_DIRECTORY, /\.(mm?|swift)$/).sort(),
    );
  },

  'ios project: the target bundles the models, translations and privacy manifest'() {
    const requiredPaths = [
      ...listModelFileNames().map(name => `${MODEL_DIRECTORY}/${name}`),
      ...STRINGS_PATHS,
      `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`,
    ];
    assertSubset(
      requiredPaths,
      listBuildPhasePaths('Resources'),
      'Not in the Resources phase',
    );
  },

  'ios project: every referenced resource exists'() {
    const paths = [
      ...listBuildPhasePaths('Resources'),
      ...listCatalogImagePaths(),
    ];
    assertEmpty(
      paths.filter(path => !existsSync(path)),
      'Missing files',
    );
  },

  'ios project: the icon font is registered'() {
    assert.deepEqual(readInfoPlist().UIAppFonts, ['Ionicons.ttf']);
  },

  'ios project: the name and each permission have text in both languages'() {
    const keys = Object.keys(readInfoPlist()).filter(key =>
      /UsageDescription$|^CFBundleDisplayName$/.test(key),
    );
    assertSubset(REQUIRED_USAGE_KEYS, keys, 'Missing from Info.plist');
    for (const path of STRINGS_PATHS) {
      const translatedKeys = findCaptures(
        readText(path),
        /^"(\w+)" = "[^"]+";$/gm,
      );
      assertSubset(keys, translatedKeys, `Missing from ${path}`);
    }
  },
};
