import {randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

/** Writes `bytes` under a unique name, and returns the file's URI. */
export async function writeTemporaryJpeg(
  outputDirectory: string,
  bytes: Uint8Array,
): Promise<string> {
  const filePath = path.join(outputDirectory, `${randomUUID()}.jpg`);
  await writeFile(filePath, bytes);
  return pathToFileURL(filePath).href;
}
