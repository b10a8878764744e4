import type {CaptureServices} from '../../../src/capture/services';
import {createDeviceReader} from '../../../src/reading/device';
import {imageEncoder} from './imageEncoder';
import {pdfRenderer} from './pdfRenderer';
import {readerRuntime} from './readerRuntime';

export function createBrowserReadingServices(): Pick<
  CaptureServices,
  'deviceReader' | 'imageEncoder' | 'pdfRenderer'
> {
  return {
    deviceReader: createDeviceReader(readerRuntime),
    imageEncoder,
    pdfRenderer,
  };
}
