/** `npm run read` runs the app's reader and parser on files. See docs/reader.md. */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createNodeDeviceReader} from '../node/deviceReader';
import {createNodeImageEncoder} from '../node/imageEncoder';
import {createNodePdfRenderer} from '../node/pdfRenderer';
import {runReadCommand} from './command';

const pageDirectory = mkdtempSync(path.join(tmpdir(), 'cornerpost-read-'));
process.on('exit', () => rmSync(pageDirectory, {recursive: true}));

process.exitCode = await runReadCommand(
  process.argv.slice(2),
  {
    deviceReader: createNodeDeviceReader(),
    imageEncoder: createNodeImageEncoder(pageDirectory),
    pdfRenderer: createNodePdfRenderer(pageDirectory),
  },
  console,
);
