import {readFile} from 'node:fs/promises';
import type {CaptureServices} from '../../src/capture/services';
import {openDocument} from '../../src/capture/sourceDocument';
import {
  appendTranscript,
  EMPTY_TABLE,
  transcribeText,
} from '../../src/coordinates';
import type {CornerTable} from '../../src/coordinates/tableSchema';
import {createPickedFile} from '../node/pickedFile';

export type ReadingServices = Pick<
  CaptureServices,
  'deviceReader' | 'imageEncoder' | 'pdfRenderer'
>;

const DOCUMENT_EXTENSION_PATTERN =
  /\.(avif|bmp|gif|hei[cf]|jpe?g|pdf|png|tiff?|webp)$/i;

/** Reads every page of an image or PDF, and any other file as pasted text. */
export async function loadTable(
  filePath: string,
  services: ReadingServices,
): Promise<CornerTable> {
  if (!DOCUMENT_EXTENSION_PATTERN.test(filePath)) {
    const text = await readFile(filePath, 'utf8');
    return appendTranscript(EMPTY_TABLE, transcribeText(text));
  }
  const source = await openDocument(await createPickedFile(filePath), services);
  let table = EMPTY_TABLE;
  for (let pageIndex = 0; pageIndex < source.pageCount; pageIndex++) {
    const page = await source.renderPage(pageIndex);
    table = appendTranscript(table, await services.deviceReader.read(page));
  }
  return table;
}
