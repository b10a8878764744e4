import {fetchResource} from './fetchResource';

/** Character maps, standard fonts, and the decoders of scanned images. */
const URL_BY_PATH = import.meta.glob<string>(
  '../../../node_modules/pdfjs-dist/{cmaps,standard_fonts,wasm}/*.{bcmap,pfb,ttf,wasm}',
  {query: '?url&no-inline', import: 'default', eager: true, exhaustive: true},
);

/** pdf.js expects its data under fixed names, but a Vite build renames each file. */
export class PdfDataFactory {
  async fetch({filename}: {filename: string}): Promise<Uint8Array> {
    const path = Object.keys(URL_BY_PATH).find(key =>
      key.endsWith(`/${filename}`),
    );
    if (!path) {
      throw new Error(`pdfjs-dist has no data file "${filename}"`);
    }
    const response = await fetchResource(URL_BY_PATH[path]);
    return new Uint8Array(await response.arrayBuffer());
  }
}
