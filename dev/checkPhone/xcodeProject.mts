import assert from 'node:assert/strict';
import {posix} from 'node:path';
import xcode from 'xcode';
import type {PbxObject, PbxReference} from 'xcode';
import {memoizeResult} from './project.mjs';

export const XCODE_PROJECT_PATH = 'ios/Cornerpost.xcodeproj/project.pbxproj';

const getProject = memoizeResult(
  () => xcode.project(XCODE_PROJECT_PATH).parseSync().hash.project,
);

function getObject(id = ''): PbxObject {
  const section = Object.values(getProject().objects).find(
    objects => id in objects,
  );
  assert.ok(section, `${XCODE_PROJECT_PATH} has no object with ID "${id}"`);
  return section[id];
}

function getObjects(references: PbxReference[] = []): PbxObject[] {
  return references.map(reference => getObject(reference.value));
}

/** Pairs `item` and its descendants with their paths from the repository root. */
function resolvePaths(
  item: PbxObject,
  parentPath: string,
): [PbxObject, string][] {
  const path = posix.join(parentPath, item.path?.replaceAll('"', '') ?? '');
  return [
    [item, path],
    ...getObjects(item.children).flatMap(child => resolvePaths(child, path)),
  ];
}

/** Returns the files in a build phase of the app target, with each localization. */
export function listBuildPhasePaths(
  phaseName: 'Sources' | 'Resources',
): string[] {
  const root = getObject(getProject().rootObject);
  const paths = new Map(resolvePaths(getObject(root.mainGroup), 'ios'));
  const [target] = getObjects(root.targets);
  return getObjects(target.buildPhases)
    .filter(phase => phase.isa === `PBX${phaseName}BuildPhase`)
    .flatMap(phase => getObjects(phase.files))
    .map(buildFile => getObject(buildFile.fileRef))
    .flatMap(file => (file.children ? getObjects(file.children) : file))
    .map(file => paths.get(file) ?? assert.fail(`${file.path} is in no group`));
}
