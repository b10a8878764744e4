import pLimit from 'p-limit';
import type {FileStore} from '../../storage/fileStore';
import {isCoordinateName} from '../tilePaths';
import {decodeSizeFile, encodeSizeFile, SIZE_FILE_NAME} from './sizeFile';
import type {TileSizes} from './sizeFile';
import type {TileDisk} from '../services';
import {isWholeImage} from './wholeImage';

export interface TileStorageServices {
  fileStore: FileStore;
  tileDisk: TileDisk;
}

/** The tile files of one column. Its operations run one at a time. */
export class ColumnStore {
  /** Null until the directory has been scanned. */
  private cachedSizes: TileSizes | null = null;
  private readonly runExclusive = pLimit(1);
  private readonly services: TileStorageServices;
  private readonly directoryPath: string;

  constructor(services: TileStorageServices, directoryPath: string) {
    this.services = services;
    this.directoryPath = directoryPath;
  }

  /** Returns the sizes of the valid tiles. Only the first call reads the disk. */
  getSizes(): Promise<TileSizes> {
    return this.runExclusive(() => this.loadSizes());
  }

  /** Makes the next operation read the disk again. */
  invalidateCache(): Promise<void> {
    return this.runExclusive(() => {
      this.cachedSizes = null;
    });
  }

  /** Moves a validated file into the column. `saveSizes` persists its size. */
  addTile(y: number, sourcePath: string, sizeBytes: number): Promise<void> {
    return this.runExclusive(async () => {
      const sizes = await this.loadSizes();
      await this.services.fileStore.moveFile(sourcePath, this.getPath(y));
      sizes.set(y, sizeBytes);
    });
  }

  removeTiles(rows: number[]): Promise<void> {
    return this.runExclusive(async () => {
      const sizes = await this.loadSizes();
      const storedRows = rows.filter(y => sizes.has(y));
      const paths =
        storedRows.length === sizes.size
          ? [this.directoryPath]
          : storedRows.map(y => this.getPath(y));
      this.cachedSizes = null;
      for (const path of paths) {
        await this.services.fileStore.deletePath(path);
      }
    });
  }

  saveSizes(): Promise<void> {
    return this.runExclusive(async () =>
      this.writeSizeFile(await this.loadSizes()),
    );
  }

  private getPath(name: string | number): string {
    return `${this.directoryPath}/${name}`;
  }

  /** Never rejects: a tile without a recorded size is validated by its content. */
  private async writeSizeFile(sizes: TileSizes): Promise<void> {
    await this.services.tileDisk
      .writeBytes(this.getPath(SIZE_FILE_NAME), encodeSizeFile(sizes))
      .catch(() => undefined);
  }

  private async loadSizes(): Promise<TileSizes> {
    this.cachedSizes ??= await this.scanDirectory();
    return this.cachedSizes;
  }

  /** Also deletes each invalid tile, so that the map draws its parent instead. */
  private async scanDirectory(): Promise<TileSizes> {
    const {fileStore} = this.services;
    const entries = await fileStore.listDirectory(this.directoryPath);
    const recordedSizes: TileSizes = entries.some(
      ({name}) => name === SIZE_FILE_NAME,
    )
      ? decodeSizeFile(await fileStore.readBytes(this.getPath(SIZE_FILE_NAME)))
      : new Map();

    const tileEntries = entries.filter(({name}) => isCoordinateName(name));
    const sizes: TileSizes = new Map();
    for (const {name, sizeBytes} of tileEntries) {
      const y = Number(name);
      const isValid = recordedSizes.has(y)
        ? sizeBytes === recordedSizes.get(y)
        : await fileStore.readBytes(this.getPath(y)).then(isWholeImage);
      if (isValid) {
        sizes.set(y, sizeBytes);
      } else {
        await fileStore.deletePath(this.getPath(y));
      }
    }
    if ([...sizes.keys()].some(y => !recordedSizes.has(y))) {
      await this.writeSizeFile(sizes);
    }
    return sizes;
  }
}
