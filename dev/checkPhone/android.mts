import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {dirname} from 'node:path';
import {getAutolinkingConfig} from './autolinking.mjs';
import {
  assertFileContains,
  assertSubset,
  findCaptures,
  listFiles,
  listModelFileNames,
  readText,
} from './project.mjs';
import type {Checks} from './project.mjs';
import {readXml} from './xml.mjs';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java`;
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

interface Manifest {
  manifest: [{'uses-permission'?: {'android:name': string}[]}];
}

function listPermissions(manifestPath: string): string[] {
  const [manifest] = readXml<Manifest>(manifestPath).manifest;
  return (manifest['uses-permission'] ?? []).map(
    element => element['android:name'],
  );
}

/** Returns the resources that the file defines, as "type/name". */
function listResourceIds(path: string): string[] {
  const [directory, fileName] = path.split('/').slice(-2);
  const [type] = directory.split('-');
  if (type !== 'values') {
    return [`${type}/${fileName.split('.')[0]}`];
  }
  const definitions = readText(path).matchAll(
    /<(color|string|style) name="([^"]+)"/g,
  );
  return [...definitions].map(([, valueType, name]) => `${valueType}/${name}`);
}

export const androidChecks: Checks = {
  'android project: XML files are well-formed'() {
    listFiles(MAIN_DIRECTORY, /\.xml$/).forEach(path => readXml(path));
  },

  'android project: every referenced resource exists'() {
    const references = listFiles(MAIN_DIRECTORY, /\.xml$/).flatMap(path =>
      findCaptures(readText(path), /@(\w+\/[\w.]+)/g),
    );
    assertSubset(
      references,
      listFiles(RESOURCE_DIRECTORY).flatMap(listResourceIds),
      'Undefined resources',
    );
  },

  'android project: each source file is in the directory of its package'() {
    for (const path of listFiles(SOURCE_DIRECTORY, /\.kt$/)) {
      const [packageName] = findCaptures(readText(path), /^package ([\w.]+)/gm);
      assert.equal(
        dirname(path),
        `${SOURCE_DIRECTORY}/${packageName.replaceAll('.', '/')}`,
      );
    }
  },

  'android project: the build copies the models'() {
    for (const name of listModelFileNames()) {
      assertFileContains('android/app/build.gradle', `"${name}"`);
    }
  },

  'android project: the manifest declares or removes each permission of a library'() {
    const libraryPermissions = Object.values(
      getAutolinkingConfig().dependencies,
    )
      .map(library => `${library.root}/android/src/main`)
      .filter(existsSync)
      .flatMap(directory => listFiles(directory, /AndroidManifest\w*\.xml$/))
      .flatMap(listPermissions);
    assertSubset(
      libraryPermissions,
      listPermissions(MANIFEST_PATH),
      `Missing from ${MANIFEST_PATH}`,
    );
  },

  'android project: each string is in both languages'() {
    assert.deepEqual(
      listResourceIds(`${RESOURCE_DIRECTORY}/values-zh/strings.xml`),
      listResourceIds(`${RESOURCE_DIRECTORY}/values/strings.xml`),
    );
  },
};
