import {createMemoryDirectory} from './memoryDirectory';
import type {MemoryFile} from './memoryDirectory';

/** What a drive does with an upload when the server's file has also changed. */
export const CONFLICT_POLICIES = [
  'copyUpload',
  'copyServerFile',
  'discardUpload',
  'discardServerFile',
] as const;
type ConflictPolicy = (typeof CONFLICT_POLICIES)[number];

/** A cloud drive whose replicas transfer one file at a time, on request. */
export function createSimulatedDrive() {
  const serverFiles = new Map<string, MemoryFile>();

  function addConflictedCopy(name: string, file: MemoryFile) {
    const suffix = ` (conflicted copy ${serverFiles.size}).json`;
    serverFiles.set(name.replace('.json', suffix), file);
  }

  function resolveConflict(
    name: string,
    upload: MemoryFile,
    policy: ConflictPolicy,
  ) {
    if (policy === 'copyUpload') {
      addConflictedCopy(name, upload);
    } else if (policy === 'copyServerFile') {
      addConflictedCopy(name, serverFiles.get(name));
      serverFiles.set(name, upload);
    } else if (policy === 'discardServerFile') {
      serverFiles.set(name, upload);
    }
  }

  function createReplica() {
    const directory = createMemoryDirectory();
    const transferredTexts = new Map<string, string>();
    const differsFromTransferred = (name: string, file?: MemoryFile) =>
      file !== undefined && file.text !== transferredTexts.get(name);

    return {
      ...directory,
      uploadFile(name: string, policy: ConflictPolicy) {
        const file = directory.files.get(name);
        if (!differsFromTransferred(name, file)) {
          return;
        }
        if (differsFromTransferred(name, serverFiles.get(name))) {
          resolveConflict(name, file, policy);
        } else {
          serverFiles.set(name, file);
        }
        transferredTexts.set(name, file.text);
      },
      downloadFile(name: string, downloadState?: MemoryFile['downloadState']) {
        if (differsFromTransferred(name, directory.files.get(name))) {
          return;
        }
        const file = serverFiles.get(name);
        if (file) {
          directory.files.set(name, {...file, downloadState});
        } else {
          directory.files.delete(name);
        }
        transferredTexts.set(name, file?.text);
      },
      listAllNames: () => [
        ...new Set([...directory.files.keys(), ...serverFiles.keys()]),
      ],
    };
  }

  return {serverFiles, createReplica};
}
