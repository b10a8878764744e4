import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {v4 as createUuid} from 'uuid';
import type {ExportFile} from '../../../src/exchange/services';

/**
 * Writes to the cache, the only app storage that react-native-share's
 * FileProvider exposes. The receiving app may read the file much later, so each
 * export has its own directory and stays until the system purges it.
 */
export async function shareFile({
  fileName,
  mimeType,
  text,
}: ExportFile): Promise<void> {
  const directory = `${CachesDirectoryPath}/exports/${createUuid()}`;
  const path = `${directory}/${fileName}`;
  await mkdir(directory);
  await writeFile(path, text, 'utf8');
  await Share.open({
    url: `file://${encodeURI(path)}`,
    type: mimeType,
    failOnCancel: false,
  });
}
