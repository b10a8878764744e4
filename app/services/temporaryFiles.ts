import {
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';

const DOCUMENT_NAME_PATTERN = /\.(gif|hei[cf]|jpe?g|pdf|png|webp)$/i;
/** The path has a trailing slash on iOS only. */
const TEMPORARY_DIRECTORY = TemporaryDirectoryPath.replace(/\/$/, '');

export function createTemporaryUri(extension: string): string {
  return `file://${TEMPORARY_DIRECTORY}/${createUuid()}.${extension}`;
}

/**
 * Deletes the copies that pickers and encoders leave behind. They would
 * otherwise outlive the claim, some of them with the camera's GPS metadata.
 */
export async function deleteTemporaryFiles(
  modifiedBefore: Date,
): Promise<void> {
  const staleFiles = (await readDir(TEMPORARY_DIRECTORY)).filter(
    ({name, mtime}) =>
      DOCUMENT_NAME_PATTERN.test(name) && (!mtime || mtime < modifiedBefore),
  );
  await Promise.all(staleFiles.map(file => unlink(file.path)));
}
