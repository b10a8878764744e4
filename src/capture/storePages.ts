import {v4 as createUuid} from 'uuid';
import type {FileStore} from '../storage/fileStore';
import type {SourceDocument} from './sourceDocument';
import type {SourcePhoto} from './sourcePhoto';

/** Copies pages to permanent storage: all of them, or none if one fails. */
export async function storePages(
  source: SourceDocument,
  pageIndexes: number[],
  fileStore: FileStore,
): Promise<SourcePhoto[]> {
  const photos: SourcePhoto[] = [];
  try {
    for (const pageIndex of pageIndexes) {
      const {uri, width, height} = await source.renderPage(pageIndex);
      const id = createUuid();
      const localPath = `photos/${id}.jpg`;
      photos.push({
        id,
        localPath,
        width,
        height,
        capturedAt: new Date().toISOString(),
        readStatus: 'queued',
      });
      await fileStore.importFile(uri, localPath);
    }
    return photos;
  } catch (error) {
    await Promise.allSettled(
      photos.map(photo => fileStore.deletePath(photo.localPath)),
    );
    throw error;
  }
}
